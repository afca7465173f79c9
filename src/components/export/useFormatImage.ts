import { fromByteArray } from 'base64-js';
import { useEffect, useState } from 'react';

import { logRejection } from '@/actions/errorLog';
import { renderEntry } from '@/actions/export/renderEntry';
import type { EntryFormat } from '@/domain/export/entryFormats';
import type { Entry } from '@/domain/journal/entry';
import { useAppContext } from '@/hooks/useAppContext';

/** About the width of a large phone, in pixels. */
const MAX_SIDE_PX = 1400;

export type FormatImageState =
  { status: 'rendering' | 'failed'; uri: null } | { status: 'ready'; uri: string };

/** Not a file, so that no copy of the photo and the note outlives the screen. */
function toDataUri(jpegBytes: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(jpegBytes)}`;
}

/** Renders `entry` in `format` for the screen. */
export function useFormatImage(entry: Entry, format: EntryFormat): FormatImageState {
  const context = useAppContext();
  const [result, setResult] = useState<{ format: EntryFormat; uri: string | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const rendering = renderEntry(context, entry, format, MAX_SIDE_PX);
    void logRejection(context, 'renderEntry', rendering).then((bytes) => {
      if (isCurrent) setResult({ format, uri: bytes && toDataUri(bytes) });
    });
    return () => {
      isCurrent = false;
    };
  }, [context, entry, format]);

  if (result?.format !== format) return { status: 'rendering', uri: null };
  return result.uri ? { status: 'ready', uri: result.uri } : { status: 'failed', uri: null };
}
