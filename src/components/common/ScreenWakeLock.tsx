import { useScreenWakeLock } from '@/hooks/useScreenWakeLock';

/** `useScreenWakeLock` for a parent that needs the lock during only part of its lifetime. */
export function ScreenWakeLock(): null {
  useScreenWakeLock();
  return null;
}
