import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { DirectionIcon } from '@/components/tilt/DirectionIcon';
import { TileLine } from '@/components/tilt/TileLine';
import { SAMPLE_PHOTO } from '@/domain/browsing/samplePhoto';
import type { Entry } from '@/domain/journal/entry';
import { formatShortTiltLabel, getDirection } from '@/domain/tilt/tilt';

import sampleImage from '../../../assets/images/sample-horizon.jpg';
import { PhotoCaption } from './PhotoCaption';

interface WidgetSampleProps {
  /** Undefined for an empty journal. */
  latestEntry: Entry | undefined;
}

/** The small home-screen widget, as a square of its parent's width. */
export function WidgetSample({ latestEntry }: WidgetSampleProps): ReactElement {
  const { angleDeg } = latestEntry ?? SAMPLE_PHOTO;
  return (
    <View
      accessible
      role="img"
      aria-label={`The widget with ${latestEntry ? 'your latest' : 'a sample'} horizon`}
      className="aspect-square overflow-hidden rounded-card bg-surface"
    >
      {latestEntry ? <EntryThumbnail entry={latestEntry} /> : <PhotoImage uri={sampleImage} />}
      <TileLine angleDeg={angleDeg} isProminent />
      <PhotoCaption
        label={formatShortTiltLabel(angleDeg)}
        icon={<DirectionIcon direction={getDirection(angleDeg)} size={14} />}
      />
    </View>
  );
}
