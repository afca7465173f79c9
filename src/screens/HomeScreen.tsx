import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { HomeFooter } from '@/components/home/HomeFooter';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeImage } from '@/components/home/HomeImage';
import { HomeSections } from '@/components/home/HomeSections';
import { useRestoredWork } from '@/components/home/useRestoredWork';
import { PhotoAccessDialog } from '@/components/photo/PhotoAccessDialog';
import { getToday } from '@/domain/calendar/entryDate';
import { useEntries } from '@/hooks/useEntries';
import { useNewEntry } from '@/hooks/useNewEntry';
import { useViewport } from '@/hooks/useViewport';

export function HomeScreen(): ReactElement {
  const entryCount = useEntries().length;
  const newEntry = useNewEntry();
  const { isLandscape } = useViewport();
  useRestoredWork();

  return (
    <Screen>
      <HomeHeader hasEntries={entryCount > 0} />
      <View className="flex-1 flex-row">
        {isLandscape && (
          <View className="-mr-4 flex-1">
            <ScrollContent>
              <HomeImage />
            </ScrollContent>
          </View>
        )}
        <View className="flex-1">
          <HomeSections hasImage={!isLandscape} onAdd={newEntry.startEntry} />
          <HomeFooter
            entryCount={entryCount}
            isLoadingPhoto={newEntry.isLoadingPhoto}
            onAddToday={() => newEntry.startEntry(getToday())}
          />
        </View>
      </View>
      <PhotoAccessDialog {...newEntry.accessDialogProps} />
    </Screen>
  );
}
