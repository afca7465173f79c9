import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { SectionHeader } from '@/components/browsing/SectionHeader';
import { formatMemoryAge, formatRemainingMemories, type Memory } from '@/domain/browsing/memories';
import type { Entry } from '@/domain/journal/entry';
import { useOpenEntry } from '@/hooks/useOpenEntry';

import { MemoryCard } from './MemoryCard';

interface MemorySectionProps {
  memory: Memory;
  /** Today's memories, including `memory`. Swiping from it goes through them. */
  memories: Memory[];
  /** Links the heading to the screen that shows all of `memories`. */
  hasLink?: boolean;
}

export function MemorySection({ memory, memories, hasLink }: MemorySectionProps): ReactElement {
  const router = useRouter();
  const openEntry = useOpenEntry();
  const title = formatMemoryAge(memory);
  const linkText = hasLink ? formatRemainingMemories(memories) : undefined;

  function openMemory(entry: Entry): void {
    const results = memories.map((result) => result.entry);
    openEntry(entry, results.length > 1 ? results : undefined);
  }

  return (
    <View className="gap-2">
      {linkText === undefined ? (
        <SectionHeader title={title} />
      ) : (
        // The padding makes a 48 pt target, and the negative margins cancel it in the layout.
        <Pressable
          role="button"
          aria-label={`On this day, ${linkText}`}
          className="-mb-2 -mt-3 min-h-12 pb-2 pt-3 active:opacity-60"
          onPress={() => router.navigate('/memories')}
        >
          <SectionHeader title={title} linkText={linkText} />
        </Pressable>
      )}
      <MemoryCard memory={memory} onOpen={openMemory} />
    </View>
  );
}
