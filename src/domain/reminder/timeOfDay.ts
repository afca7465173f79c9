export interface TimeOfDay {
  hours: number;
  minutes: number;
}

/** `time` is HH:mm. */
export function parseTimeOfDay(time: string): TimeOfDay {
  return { hours: Number(time.slice(0, 2)), minutes: Number(time.slice(3)) };
}

/** Returns HH:mm. */
export function serializeTimeOfDay({ hours, minutes }: TimeOfDay): string {
  return [hours, minutes].map((value) => String(value).padStart(2, '0')).join(':');
}

/** Adds `step` to one field, which wraps around and leaves the other field unchanged. */
export function stepTimeOfDay(time: TimeOfDay, field: keyof TimeOfDay, step: 1 | -1): TimeOfDay {
  const valueCount = field === 'hours' ? 24 : 60;
  return { ...time, [field]: (time[field] + step + valueCount) % valueCount };
}

/** Returns `time`, which is HH:mm, in the device's locale: "18:00" or "6:00 PM". */
export function formatTimeOfDay(time: string): string {
  const format = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  return format.format(Date.parse(`2000-01-01T${time}Z`));
}
