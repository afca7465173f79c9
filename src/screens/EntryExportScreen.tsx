import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { EntryExport } from '@/components/export/EntryExport';
import { useEntries } from '@/hooks/useEntries';
import { useGoBack } from '@/hooks/useGoBack';

export function EntryExportScreen(): ReactElement {
  const { id = 'unknown' } = useLocalSearchParams<{ id?: string }>();
  const goBack = useGoBack();
  const entry = useEntries().find((candidate) => candidate.id === id);

  // The detail screen explains an entry that is not in the journal.
  if (!entry) return <Redirect href={{ pathname: '/entry/[id]', params: { id } }} />;
  return (
    <Screen>
      <ScreenHeader
        title="Export"
        leading={<IconButton icon="close" label="Close" onPress={goBack} />}
      />
      <EntryExport entry={entry} />
    </Screen>
  );
}
