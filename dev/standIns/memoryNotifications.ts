import type { LocalNotification, NotificationService } from '@/services/notifications.service';

export interface MemoryNotifications extends NotificationService {
  scheduled: LocalNotification[];
}

/** Records what is scheduled, and displays nothing. `isAllowed` is the system's permission. */
export function createMemoryNotifications(isAllowed: () => boolean): MemoryNotifications {
  const scheduled: LocalNotification[] = [];
  return {
    scheduled,
    hasPermission: async () => isAllowed(),
    requestPermission: async () => isAllowed(),
    scheduleNotification: async (notification) => void scheduled.push(notification),
    cancelNotifications: async () => void scheduled.splice(0),
  };
}
