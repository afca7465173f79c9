import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getToday } from '@/domain/calendar/entryDate';

/** Polling also notices a change of time zone or clock, which a timer set for midnight misses. */
const POLL_INTERVAL_MS = 15_000;

/** Returns today's date, and renders again when it changes. */
export function useToday(): string {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    const updateToday = (): void => setToday(getToday());
    const interval = setInterval(updateToday, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return today;
}
