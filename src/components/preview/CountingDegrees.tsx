import { type ReactElement, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/common/AppText';
import { useSweptAngle } from '@/components/tilt/useSweptAngle';
import { formatDegrees } from '@/domain/tilt/tilt';
import { getDisplayAngle } from '@/domain/tilt/tiltCorrection';

/** The readout is already three times the size of body text. */
const MAX_FONT_SCALE = 1.2;

interface CountingDegreesProps {
  angleDeg: number;
  variant: 'display' | 'readout';
}

/** Counts up from 0.0° in step with the gauge's sweep, and renders only when a digit changes. */
export function CountingDegrees({ angleDeg, variant }: CountingDegreesProps): ReactElement {
  const sweptAngleDeg = useSweptAngle(getDisplayAngle(angleDeg), true);
  const [tenths, setTenths] = useState(0);

  useAnimatedReaction(
    () => Math.round(sweptAngleDeg.get() * 10),
    (sweptTenths, previousTenths) => {
      if (sweptTenths !== previousTenths) scheduleOnRN(setTenths, sweptTenths);
    },
  );

  return (
    <AppText
      variant={variant}
      tone={getDisplayAngle(angleDeg) === 0 ? 'level' : 'foreground'}
      isTabular
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {formatDegrees(tenths / 10)}
    </AppText>
  );
}
