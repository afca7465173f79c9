import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import { AppText } from '@/components/common/AppText';
import { getDirection } from '@/domain/tilt/tilt';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors } from '@/theme/tokens';

const HALF_HEIGHT_PT = 56;
/** Keeps a level day visible, and distinct from a day without an entry. */
const MIN_BAR_HEIGHT_PT = 2;
const BAR_WIDTH_FRACTION = 0.62;

function createBar(angleDeg: number | null, limitDeg: number): barDataItem {
  if (angleDeg === null) return { value: 0, frontColor: colors.transparent };
  const magnitude = Math.max(Math.abs(angleDeg), (limitDeg * MIN_BAR_HEIGHT_PT) / HALF_HEIGHT_PT);
  return {
    value: angleDeg < 0 ? -magnitude : magnitude,
    frontColor: colors[getDirection(angleDeg)],
  };
}

interface TiltChartProps {
  anglesDeg: (number | null)[];
}

export function TiltChart({ anglesDeg }: TiltChartProps): ReactElement {
  const [plotSize, handleLayout] = useLayoutSize();
  const limitDeg = Math.ceil(Math.max(1, ...anglesDeg.map((angleDeg) => Math.abs(angleDeg ?? 0))));
  const barPitch = (plotSize?.width ?? 0) / anglesDeg.length;

  return (
    <View className="h-[132px] flex-row">
      <View className="w-8 justify-between">
        {[limitDeg, 0, limitDeg].map((angleDeg, index) => (
          <AppText
            key={index}
            variant="caption"
            tone="secondary"
            isTabular
            maxFontSizeMultiplier={1.2}
          >
            {angleDeg}°
          </AppText>
        ))}
      </View>
      <View testID="tilt-plot" className="flex-1 overflow-hidden" onLayout={handleLayout}>
        {plotSize && (
          <BarChart
            data={anglesDeg.map((angleDeg) => createBar(angleDeg, limitDeg))}
            width={plotSize.width}
            height={HALF_HEIGHT_PT}
            maxValue={limitDeg}
            mostNegativeValue={-limitDeg}
            noOfSections={1}
            noOfSectionsBelowXAxis={1}
            barWidth={barPitch * BAR_WIDTH_FRACTION}
            spacing={barPitch * (1 - BAR_WIDTH_FRACTION)}
            initialSpacing={0}
            endSpacing={0}
            barBorderRadius={2}
            rulesType="dashed"
            rulesColor={colors.outline}
            xAxisColor={colors.outline}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={10}
            hideYAxisText
            disableScroll
            disablePress
          />
        )}
      </View>
    </View>
  );
}
