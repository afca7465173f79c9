import type { Entry } from '../journal/entry';
import { excludeEstimates, getTilt } from './statistics';

export type RecordType = 'minTilt' | 'maxTilt';

/** Negative when `left` ranks before `right`. */
const COMPARATORS: Record<RecordType, (left: Entry, right: Entry) => number> = {
  minTilt: (left, right) => getTilt(left) - getTilt(right),
  maxTilt: (left, right) => getTilt(right) - getTilt(left),
};

/** Returns the measured entries, starting with the record. A tie keeps the order of `entries`. */
export function rankEntries(entries: Entry[], type: RecordType): Entry[] {
  return excludeEstimates(entries).sort(COMPARATORS[type]);
}

/** Returns the first entry of `rankEntries`, without the cost of sorting. */
export function findRecord(entries: Entry[], type: RecordType): Entry | undefined {
  let record: Entry | undefined;
  for (const entry of excludeEstimates(entries)) {
    if (!record || COMPARATORS[type](entry, record) < 0) record = entry;
  }
  return record;
}
