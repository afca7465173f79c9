import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';

import type { EntryPaging } from './useEntryPaging';

interface EntryPagerProps {
  list: EntryPaging;
}

/** The buttons that do what a swipe does. */
export function EntryPager({ list }: EntryPagerProps): ReactElement {
  const { isResultList, index, entryCount, showPrevious, showNext } = list;
  return (
    <View className="ml-auto flex-row items-center">
      {isResultList && index >= 0 && (
        <AppText variant="caption" tone="secondary" isTabular maxFontSizeMultiplier={1.2}>
          {(index + 1).toLocaleString()} of {entryCount.toLocaleString()}
        </AppText>
      )}
      <IconButton
        icon="chevron-left"
        label={isResultList ? 'Previous result' : 'Newer entry'}
        onPress={showPrevious}
      />
      <IconButton
        icon="chevron-right"
        label={isResultList ? 'Next result' : 'Older entry'}
        onPress={showNext}
      />
    </View>
  );
}
