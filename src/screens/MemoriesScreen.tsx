import type { ReactElement } from 'react';

import { BackButton } from '@/components/common/BackButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StatusMessage } from '@/components/common/StatusMessage';
import { MemorySection } from '@/components/home/MemorySection';
import { findMemories } from '@/domain/browsing/memories';
import { useEntries } from '@/hooks/useEntries';
import { useToday } from '@/hooks/useToday';

export function MemoriesScreen(): ReactElement {
  const memories = findMemories(useEntries(), useToday());
  return (
    <Screen>
      <ScreenHeader title="On this day" leading={<BackButton />} />
      <ScrollContent>
        {memories.map((memory) => (
          <MemorySection key={memory.entry.id} memory={memory} memories={memories} />
        ))}
        {memories.length === 0 && (
          <StatusMessage
            icon="history"
            title="Nothing on this day yet"
            description="Today's horizon will be here next year."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
