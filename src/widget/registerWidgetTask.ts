import { registerWidgetTask as registerTask } from '@/services/registerWidgetTask';

/** Only until dev/index.tsx imports `@/services/registerWidgetTask`. */
export function registerWidgetTask(): void {
  registerTask(() => undefined);
}
