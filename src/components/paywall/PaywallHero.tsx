import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { MontageTeaser } from '@/components/montage/MontageTeaser';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { useEntries } from '@/hooks/useEntries';
import { useViewport, type Viewport } from '@/hooks/useViewport';

import sampleMontage from '../../../assets/images/sample-montage.jpg';
import { WidgetSample } from './WidgetSample';

/** At a larger scale, "Widget" is wider than the smallest widget. */
const MAX_CAPTION_FONT_SCALE = 1.5;

function SampleMontage(): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label="Sample photos joined into one horizon"
      className="flex-1 overflow-hidden rounded-card bg-surface"
    >
      <PhotoImage uri={sampleMontage} />
    </View>
  );
}

function Caption({ label }: { label: string }): ReactElement {
  return (
    <AppText
      aria-hidden
      variant="caption"
      tone="secondary"
      maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
    >
      {label}
    </AppText>
  );
}

/** The photos take only the height that the plans and the purchase button leave free. */
function getPhotoHeight({ height, isLandscape }: Viewport): number {
  if (isLandscape) return height >= 700 ? 176 : 88;
  if (height >= 1000) return 240;
  return height >= 780 ? 128 : 88;
}

/** The user's photos beginning a montage, beside the widget. An empty journal gets samples. */
export function PaywallHero(): ReactElement {
  const height = getPhotoHeight(useViewport());
  const [latestEntry] = useEntries();
  return (
    <View className="flex-row gap-2">
      <View className="flex-1 gap-1">
        <View style={{ height }}>
          {latestEntry ? <MontageTeaser className="flex-1" /> : <SampleMontage />}
        </View>
        <Caption label={latestEntry ? 'Your days, one horizon' : 'Sample: days as one horizon'} />
      </View>
      <View className="gap-1" style={{ width: height }}>
        <WidgetSample latestEntry={latestEntry} />
        <Caption label="Widget" />
      </View>
    </View>
  );
}
