import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatusChip } from '@/components/browsing/StatusChip';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { SearchQuery } from '@/domain/browsing/search';
import { formatCount } from '@/utils/plural';

interface SearchFiltersProps {
  query: SearchQuery;
  resultCount: number;
  onChange: (query: SearchQuery) => void;
}

export function SearchFilters({ query, resultCount, onChange }: SearchFiltersProps): ReactElement {
  const { isFavoritesOnly = false, isLevelOnly = false } = query;
  return (
    <View className="w-full max-w-content flex-row flex-wrap items-center gap-x-2 self-center px-4">
      <StatusChip
        label="Favourites"
        indicator={<Icon name={isFavoritesOnly ? 'star' : 'star-outline'} size={16} />}
        isChecked={isFavoritesOnly}
        onPress={() => onChange({ ...query, isFavoritesOnly: !isFavoritesOnly })}
      />
      <StatusChip
        label="Level"
        indicator={
          <View className={`size-2 rounded-full ${isLevelOnly ? 'bg-level' : 'bg-secondary'}`} />
        }
        isChecked={isLevelOnly}
        onPress={() => onChange({ ...query, isLevelOnly: !isLevelOnly })}
      />
      <AppText variant="caption" tone="secondary" aria-live="polite" className="grow text-right">
        {formatCount(resultCount, 'horizon')}
      </AppText>
    </View>
  );
}
