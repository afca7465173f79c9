import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { MeasuredPhoto } from '@/components/photo/MeasuredPhoto';
import { SAMPLE_PHOTO } from '@/domain/browsing/samplePhoto';
import { formatDegrees, formatTiltLabel } from '@/domain/tilt/tilt';

import sampleImage from '../../../assets/images/sample-horizon.jpg';

/** Shows what a measurement looks like, in the height that the screen has to spare. */
export const SampleScene = memo(function SampleScene(): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Sample photo of the sea. ${formatTiltLabel(SAMPLE_PHOTO.angleDeg)}`}
      className="max-h-[800px] min-h-36 grow overflow-hidden rounded-card bg-surface"
    >
      <MeasuredPhoto
        uri={sampleImage}
        photo={SAMPLE_PHOTO}
        badgeLabel={`Sample · ${formatDegrees(SAMPLE_PHOTO.angleDeg)}`}
        hasSweep
      />
    </View>
  );
});
