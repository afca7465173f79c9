import { LinearGradient } from 'expo-linear-gradient';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { editEntry } from '@/actions/editEntry';
import { AppText } from '@/components/common/AppText';
import { BackButton } from '@/components/common/BackButton';
import { IconButton } from '@/components/common/IconButton';
import { DateDialog } from '@/components/preview/DateDialog';
import { formatFullDate } from '@/domain/calendar/dateFormat';
import type { Entry, EntryEdit } from '@/domain/journal/entry';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useToday } from '@/hooks/useToday';
import { colors } from '@/theme/tokens';

import { type MenuItem, MoreMenu } from './MoreMenu';
import { HEADER_HEIGHT_PT } from './photoLayout';

const SCRIM_COLORS = [colors.scrim, colors.transparent] as const;
const SCRIM_LOCATIONS = [0.55, 1] as const;
/** The header's height is fixed, and holds two lines at this scale. */
const MAX_TITLE_FONT_SCALE = 1.14;

interface EntryHeaderProps {
  entry: Entry;
}

/** The date, the favourite star and the More menu, over the top of the photo. */
export function EntryHeader({ entry }: EntryHeaderProps): ReactElement {
  const context = useAppContext();
  const router = useRouter();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const { runTask } = useAsyncTask("The change couldn't be saved");
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isDateDialogVisible, setIsDateDialogVisible] = useState(false);
  const { id, isFavorite } = entry;

  const menuItems: MenuItem[] = [
    {
      label: 'Change date',
      icon: 'calendar-blank-outline',
      onPress: () => setIsDateDialogVisible(true),
    },
    {
      label: 'Adjust tilt',
      icon: 'vector-line',
      onPress: () => router.navigate({ pathname: '/adjust-entry', params: { id } }),
    },
    {
      label: 'Export',
      icon: 'image-multiple-outline',
      onPress: () => router.navigate({ pathname: '/export', params: { id } }),
    },
  ];

  function saveEdit(edit: EntryEdit): void {
    void runTask(() => editEntry(context, id, edit));
  }

  function openMenu(): void {
    Keyboard.dismiss();
    setIsMenuVisible(true);
  }

  function changeDate(entryDate: string): void {
    setIsDateDialogVisible(false);
    saveEdit({ entryDate });
  }

  return (
    <View style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
      <LinearGradient
        colors={SCRIM_COLORS}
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
          onPress={() => saveEdit({ isFavorite: !isFavorite })}
        />
        <IconButton icon="dots-horizontal" label="More" onPress={openMenu} />
      </View>
      <MoreMenu
        isVisible={isMenuVisible}
        items={menuItems}
        onDismiss={() => setIsMenuVisible(false)}
      />
      <DateDialog
        isVisible={isDateDialogVisible}
        entryDate={entry.entryDate}
        today={today}
        onSelect={changeDate}
        onDismiss={() => setIsDateDialogVisible(false)}
      />
    </View>
  );
}
