/**
 * Returns a function from a local YYYY-MM-DDTHH:mm to Unix time in ms, in the current time zone.
 * Hermes's `Date` keeps the zone of the app's launch, so the offsets come from a new `Intl` format.
 * A time that a change of daylight saving skips or repeats still maps to one instant.
 */
export function createTimestampConverter(timeZone?: string): (localDateTime: string) => number {
  const format = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  });

  function getOffsetMs(timestamp: number): number {
    const [month, day, year, hour, minute] = format.format(timestamp).split(/\D+/);
    return Date.parse(`${year}-${month}-${day}T${hour}:${minute}Z`) - timestamp;
  }

  return (localDateTime) => {
    const utcTimestamp = Date.parse(`${localDateTime}Z`);
    // The offset at `utcTimestamp` is wrong if daylight saving changes between the two instants.
    const approximateTimestamp = utcTimestamp - getOffsetMs(utcTimestamp);
    return utcTimestamp - getOffsetMs(approximateTimestamp);
  };
}
