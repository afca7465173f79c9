import type { ImageErrorEventData } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { logError } from '@/actions/errorLog';
import { setNoteEdit } from '@/actions/noteEdits';
import { AppText } from '@/components/common/AppText';
import { type Entry, getPhotoSize } from '@/domain/journal/entry';
import { formatEntryLabel } from '@/domain/journal/entryLabel';
import { useAppContext } from '@/hooks/useAppContext';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import { useImageRevision } from '@/hooks/useImageRevision';
import { useViewport } from '@/hooks/useViewport';

import { ControlLayer } from './ControlLayer';
import { DoubleTapGuard } from './DoubleTapGuard';
import { EntryActions } from './EntryActions';
import { EntryHeader } from './EntryHeader';
import { EntryNote } from './EntryNote';
import { EntryPager } from './EntryPager';
import { EntryPanel } from './EntryPanel';
import { NoteEditor } from './NoteEditor';
import { PhotoBackdrop } from './PhotoBackdrop';
import { PhotoBadge } from './PhotoBadge';
import { getPhotoRect, HEADER_HEIGHT_PT } from './photoLayout';
import { PhotoViewer } from './PhotoViewer';
import { useEntryPaging } from './useEntryPaging';

interface EntryDetailProps {
  entry: Entry;
  onDelete: () => void;
}

/** The photo fills the screen, under controls that a tap hides. */
export function EntryDetail({ entry, onDelete }: EntryDetailProps): ReactElement {
  const context = useAppContext();
  const viewport = useViewport();
  const insets = useSafeAreaInsets();
  const list = useEntryPaging(entry);
  const editedNote = useStore(context.stores.entryDetail, (state) => state.noteEdits[entry.id]);
  const photoKey = `${entry.id}-${useImageRevision(entry.id)}`;
  const [failedPhotoKey, setFailedPhotoKey] = useState<string | null>(null);
  const [areControlsHidden, setAreControlsHidden] = useState(false);
  const [isStraightened, setIsStraightened] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const isEditing = editedNote !== undefined;
  const areControlsVisible = isEditing || !areControlsHidden;
  const photoRect = getPhotoRect(getPhotoSize(entry), viewport, insets);
  const isPhotoUnderHeader = photoRect.y < insets.top + HEADER_HEIGHT_PT;
  const badgeBounds = isZoomed
    ? { x: 0, y: 0, width: viewport.width, height: viewport.height }
    : photoRect;

  useChangeAnnouncement(formatEntryLabel(entry));

  function handleError({ error }: ImageErrorEventData): void {
    logError(context, 'loadEntryPhoto', error);
    setFailedPhotoKey(photoKey);
  }

  function handleTap(): void {
    if (isEditing) Keyboard.dismiss();
    else setAreControlsHidden(!areControlsHidden);
  }

  return (
    <View className="flex-1 bg-background">
      <PhotoBackdrop entry={entry} />
      <PhotoViewer
        // A rotation resets the zoom, whose offset could be outside the resized photo.
        key={`${photoKey}-${viewport.width}`}
        entry={entry}
        photoRect={photoRect}
        hasOverlay={areControlsVisible}
        isStraightened={isStraightened}
        isZoomed={isZoomed}
        onZoomChange={setIsZoomed}
        onTap={handleTap}
        onError={handleError}
        onShowPrevious={isEditing ? undefined : list.showPrevious}
        onShowNext={isEditing ? undefined : list.showNext}
      />
      <ControlLayer
        isVisible={areControlsVisible}
        header={<EntryHeader entry={entry} isOverPhoto={isZoomed || isPhotoUnderHeader} />}
        badge={!isEditing && <PhotoBadge entry={entry} photoRect={badgeBounds} />}
      >
        <EntryPanel>
          {failedPhotoKey === photoKey && (
            <AppText variant="caption" role="alert" className="px-4 pb-3">
              The full-size photo is missing. Importing a backup brings it back.
            </AppText>
          )}
          <DoubleTapGuard contentKey={isEditing ? 'editor' : 'actions'}>
            {isEditing ? (
              <NoteEditor key={entry.id} entry={entry} note={editedNote} />
            ) : (
              <>
                <EntryNote
                  entry={entry}
                  pager={list.entryCount > 1 && <EntryPager list={list} />}
                />
                <EntryActions
                  entry={entry}
                  isStraightened={isStraightened}
                  onToggleStraightened={() => setIsStraightened(!isStraightened)}
                  onEditNote={() => setNoteEdit(context, entry.id, entry.note)}
                  onDelete={onDelete}
                />
              </>
            )}
          </DoubleTapGuard>
        </EntryPanel>
      </ControlLayer>
    </View>
  );
}
