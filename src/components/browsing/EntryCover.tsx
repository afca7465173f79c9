import type { ReactElement } from 'react';

import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import { PhotoImage } from '@/components/photo/PhotoImage';
import type { Entry } from '@/domain/journal/entry';
import { useFileUri } from '@/hooks/useFileUri';
import { useImageRevision } from '@/hooks/useImageRevision';
import { getFocalPoint } from '@/rendering/horizonCrop';

interface EntryCoverProps {
  entry: Entry;
}

/** Fills a parent that is too large for the thumbnail, which shows until the photo has loaded. */
export function EntryCover({ entry }: EntryCoverProps): ReactElement {
  const uri = useFileUri(entry.photoPath);
  const imageKey = `${entry.id}-${useImageRevision(entry.id)}`;
  return (
    <>
      <EntryThumbnail entry={entry} />
      <PhotoImage uri={uri} focalPoint={getFocalPoint(entry)} recyclingKey={imageKey} />
    </>
  );
}
