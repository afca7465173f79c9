import { ignoreRejection } from '@/utils/ignoreRejection';

import type { AppContext } from './context';

export function openSystemSettings({ services }: AppContext): Promise<void> {
  return services.device.openSystemSettings();
}

/** Feedback only, so a device without a vibrator is not an error. */
export function playHapticTick({ services }: AppContext): void {
  void ignoreRejection(services.device.playHapticTick());
}
