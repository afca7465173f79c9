import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { ScreenHeader } from '@/components/common/ScreenHeader';

interface HomeHeaderProps {
  hasEntries: boolean;
}

export const HomeHeader = memo(function HomeHeader({ hasEntries }: HomeHeaderProps): ReactElement {
  const router = useRouter();
  return (
    <ScreenHeader title="Evenline">
      {hasEntries && (
        <IconButton
          icon="chart-line"
          label="Insights"
          onPress={() => router.navigate('/insights')}
        />
      )}
      <IconButton
        icon="view-grid-outline"
        label="Year wall"
        onPress={() => router.navigate('/wall')}
      />
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => router.navigate('/settings')}
      />
    </ScreenHeader>
  );
});
