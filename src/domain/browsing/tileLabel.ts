import type { Entry } from '../journal/entry';
import { formatEntryLabel } from '../journal/entryLabel';

/** What a screen reader says for a thumbnail that shows a favourite's star. */
export function formatTileLabel(entry: Entry): string {
  return entry.isFavorite ? `${formatEntryLabel(entry)}, favourite` : formatEntryLabel(entry);
}
