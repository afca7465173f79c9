import notifyKit, {
  AlarmType,
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';

import type { Reminder } from '@/domain/reminder/reminder';

export interface LocalNotification extends Reminder {
  title: string;
  body: string;
}

/** Local notifications only. The app has no push token. */
export interface NotificationService {
  hasPermission(): Promise<boolean>;
  /** Prompts unless the system has stopped asking. Resolves with whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Rejects if `timestamp` has passed. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels the scheduled notifications, and removes the displayed ones. */
  cancelNotifications(): Promise<void>;
}

const CHANNEL = { id: 'dailyReminder', name: 'Daily reminder', sound: 'default' };

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export function createNotificationService(): NotificationService {
  // The library requires a handler. A tap opens the app without one.
  notifyKit.onBackgroundEvent(async () => undefined);

  return {
    hasPermission: async () => isAuthorized(await notifyKit.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifyKit.requestPermission({ badge: false, carPlay: false })),
    async scheduleNotification({ localDateTime, timestamp, title, body }) {
      const channelId = await notifyKit.createChannel(CHANNEL);
      await notifyKit.createTriggerNotification(
        {
          id: localDateTime,
          title,
          body,
          // The library's patch moves an Android alarm to this time when the time zone changes.
          // iOS schedules by calendar components, which follow the zone.
          data: { localDateTime },
          android: { channelId, smallIcon: 'notification_icon' },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          // Inexact, so that it needs no permission. The default type is exact.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    cancelNotifications: () => notifyKit.cancelAllNotifications(),
  };
}
