import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ENTRY_FORMATS, type EntryFormat } from '@/domain/export/entryFormats';
import type { Entry } from '@/domain/journal/entry';
import { useShareEntry } from '@/hooks/useShareEntry';
import { useViewport } from '@/hooks/useViewport';
import { LOCKED_HINT } from '@/messages/billingMessages';

import { FormatImage } from './FormatImage';
import { FormatOption } from './FormatOption';
import { useFormatImage } from './useFormatImage';

interface EntryExportProps {
  entry: Entry;
}

export function EntryExport({ entry }: EntryExportProps): ReactElement {
  const { isLandscape } = useViewport();
  const { isLocked, isSharing, startShare } = useShareEntry(entry);
  const [selectedFormat, setSelectedFormat] = useState<EntryFormat>('measured');
  const image = useFormatImage(entry, selectedFormat);

  return (
    <View className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
      <View className="mx-4 mb-4 flex-1">
        <FormatImage image={image} format={selectedFormat} />
      </View>
      <View className={isLandscape ? 'w-96 max-w-[58%] justify-end' : undefined}>
        <ScreenFooter>
          <View
            role="radiogroup"
            aria-label="Format"
            className="-mx-2 mb-2 flex-row flex-wrap gap-y-2"
          >
            {ENTRY_FORMATS.map((format) => (
              <FormatOption
                key={format}
                entry={entry}
                format={format}
                isSelected={format === selectedFormat}
                onSelect={() => setSelectedFormat(format)}
              />
            ))}
          </View>
          <Button
            icon={isLocked ? 'lock-outline' : 'export-variant'}
            label={selectedFormat === 'postcard' ? 'Share postcard' : 'Share photo'}
            hint={isLocked ? LOCKED_HINT : undefined}
            isLoading={isSharing}
            isDisabled={image.status === 'failed'}
            onPress={() => startShare(selectedFormat)}
          />
        </ScreenFooter>
      </View>
    </View>
  );
}
