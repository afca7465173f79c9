import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import type { Entry } from '@/domain/journal/entry';
import { useShareEntry } from '@/hooks/useShareEntry';
import { LOCKED_HINT } from '@/messages/billingMessages';
import { colors } from '@/theme/tokens';

import { ActionButton } from './ActionButton';

interface EntryActionsProps {
  entry: Entry;
  isStraightened: boolean;
  onToggleStraightened: () => void;
  onEditNote: () => void;
  onDelete: () => void;
}

export function EntryActions({
  entry,
  isStraightened,
  onToggleStraightened,
  onEditNote,
  onDelete,
}: EntryActionsProps): ReactElement {
  const { isLocked, isSharing, startShare } = useShareEntry(entry);
  const shareIcon = isSharing ? (
    <ActivityIndicator className="size-6" color={colors.level} aria-label="Preparing the image" />
  ) : (
    <Icon name={isLocked ? 'lock-outline' : 'export-variant'} />
  );

  return (
    <View className="flex-row px-2">
      <ActionButton
        label="Share"
        aria-busy={isSharing}
        accessibilityHint={isLocked ? LOCKED_HINT : undefined}
        icon={shareIcon}
        onPress={() => startShare('measured')}
      />
      <ActionButton
        role="switch"
        aria-checked={isStraightened}
        label="Straighten"
        icon={<Icon name="crop-rotate" color={isStraightened ? colors.level : undefined} />}
        onPress={onToggleStraightened}
      />
      <ActionButton label="Edit note" icon={<Icon name="pencil-outline" />} onPress={onEditNote} />
      <ActionButton label="Delete" icon={<Icon name="trash-can-outline" />} onPress={onDelete} />
    </View>
  );
}
