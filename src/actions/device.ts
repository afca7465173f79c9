import type { AppContext } from './context';
import { logRejection } from './errorLog';

export function openSystemSettings({ services }: AppContext): Promise<void> {
  return services.device.openSystemSettings();
}

/** Feedback only, so a device without a vibrator is not an error. */
export function playHapticTick({ services }: AppContext): void {
  void logRejection({ services }, 'playHapticTick', services.device.playHapticTick());
}

export function getAppVersion({ services }: AppContext): string {
  return services.device.getInfo().appVersion;
}
