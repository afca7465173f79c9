import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BackButton } from '@/components/common/BackButton';
import { Icon } from '@/components/common/Icon';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { formatFullDate } from '@/domain/calendar/dateFormat';
import type { Entry } from '@/domain/journal/entry';
import { useShareEntry } from '@/hooks/useShareEntry';
import { useViewport } from '@/hooks/useViewport';
import { colors } from '@/theme/tokens';

import { ActionButton } from './ActionButton';
import { EntrySummary } from './EntrySummary';
import { NoteEditor } from './NoteEditor';
import { PhotoChip } from './PhotoChip';
import { PhotoViewer } from './PhotoViewer';
import { ShareIndicator } from './ShareIndicator';

const PORTRAIT_PANEL_CLASSES = 'max-h-[62%] w-full max-w-content self-center';
const LANDSCAPE_PANEL_CLASSES = 'w-80 justify-between';

interface EntryDetailProps {
  entry: Entry;
  onShowNewer: (() => void) | undefined;
  onShowOlder: (() => void) | undefined;
  onDelete: () => void;
}

export function EntryDetail({
  entry,
  onShowNewer,
  onShowOlder,
  onDelete,
}: EntryDetailProps): ReactElement {
  const { isLandscape } = useViewport();
  const { isLocked, activeVariant, startShare } = useShareEntry(entry);
  const [isStraightened, setIsStraightened] = useState(false);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <View className={`flex-1 ${isLandscape ? 'flex-row' : ''}`}>
      <View className="flex-1">
        <ScreenHeader title={formatFullDate(entry.entryDate)} leading={<BackButton />} />
        <PhotoViewer
          entry={entry}
          isStraightened={isStraightened}
          onShowNewer={isEditing ? undefined : onShowNewer}
          onShowOlder={isEditing ? undefined : onShowOlder}
        >
          <PhotoChip
            role="switch"
            aria-checked={isStraightened}
            label="Straighten"
            indicator={
              <View
                className={`size-2.5 rounded-full ${isStraightened ? 'bg-level' : 'border border-secondary'}`}
              />
            }
            onPress={() => setIsStraightened(!isStraightened)}
          />
          {isStraightened && (
            <PhotoChip
              role="button"
              label="Share straightened"
              indicator={
                <ShareIndicator
                  size={16}
                  isLocked={isLocked}
                  isBusy={activeVariant === 'straightened'}
                />
              }
              onPress={() => startShare('straightened')}
            />
          )}
        </PhotoViewer>
      </View>
      <View
        className={`gap-2 pb-2 pt-3 ${isLandscape ? LANDSCAPE_PANEL_CLASSES : PORTRAIT_PANEL_CLASSES}`}
      >
        {isEditing ? (
          <NoteEditor entry={entry} onClose={() => setIsEditing(false)} />
        ) : (
          <>
            <EntrySummary entry={entry} onShowNewer={onShowNewer} onShowOlder={onShowOlder} />
            <View className="flex-row px-4">
              <ActionButton
                label="Share"
                icon={
                  <ShareIndicator
                    size={24}
                    isLocked={isLocked}
                    isBusy={activeVariant === 'measured'}
                  />
                }
                onPress={() => startShare('measured')}
              />
              <ActionButton
                label="Edit note"
                icon={<Icon name="pencil-outline" />}
                onPress={() => setIsEditing(true)}
              />
              <ActionButton
                label="Delete"
                icon={<Icon name="trash-can-outline" color={colors.destructive} />}
                onPress={onDelete}
              />
            </View>
          </>
        )}
      </View>
    </View>
  );
}
