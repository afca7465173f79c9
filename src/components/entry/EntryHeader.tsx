import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { editEntry } from '@/actions/editEntry';
import { AppText } from '@/components/common/AppText';
import { BackButton } from '@/components/common/BackButton';
import { IconButton } from '@/components/common/IconButton';
import { formatFullDate } from '@/domain/calendar/dateFormat';
import type { Entry } from '@/domain/journal/entry';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { colors } from '@/theme/tokens';

import { EntryMenu } from './EntryMenu';
import { HEADER_HEIGHT_PT } from './photoLayout';

const SCRIM_LOCATIONS = [0.5, 1] as const;
/** The header's height is fixed, and holds two lines at this scale. */
const MAX_TITLE_FONT_SCALE = 1.14;

interface EntryHeaderProps {
  entry: Entry;
  /** Adds a scrim, which keeps the header readable. */
  isOverPhoto: boolean;
}

export function EntryHeader({ entry, isOverPhoto }: EntryHeaderProps): ReactElement {
  const context = useAppContext();
  const insets = useSafeAreaInsets();
  const { runTask } = useAsyncTask('toggleFavorite', "The change couldn't be saved");
  const { id, isFavorite } = entry;

  return (
    <View
      className="z-10"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {/* Always mounted: on Android, gestures reach the photo through a view with no background. */}
      <LinearGradient
        colors={[isOverPhoto ? colors.scrim : colors.transparent, colors.transparent]}
        locations={SCRIM_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row items-center px-1" style={{ height: HEADER_HEIGHT_PT }}>
        <BackButton />
        <AppText
          variant="title"
          role="heading"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          className="flex-1"
        >
          {formatFullDate(entry.entryDate)}
        </AppText>
        <IconButton
          icon={isFavorite ? 'star' : 'star-outline'}
          color={isFavorite ? colors.level : undefined}
          label={isFavorite ? 'Remove from favourites' : 'Add to favourites'}
          onPress={() => runTask(() => editEntry(context, id, { isFavorite: !isFavorite }))}
        />
        <EntryMenu key={id} entry={entry} />
      </View>
    </View>
  );
}
