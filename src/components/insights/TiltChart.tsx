import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { stackDataItem } from 'react-native-gifted-charts';
// The package's index would add its eight other charts to the bundle.
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';

import { AppText } from '@/components/common/AppText';
import { formatDateRange } from '@/domain/browsing/dateRange';
import type { TiltBar, TiltSeries } from '@/domain/insights/tiltSeries';
import { DIRECTIONS, formatDegrees, formatDirection } from '@/domain/tilt/tilt';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { colors } from '@/theme/tokens';

const HALF_HEIGHT_PT = 56;
/** Keeps a level or slightly tilted shot visible, and distinct from a day without an entry. */
const MIN_BAR_HEIGHT_PT = 3;
const BAR_WIDTH_FRACTION = 0.62;

/** A level shot is a mark on the axis, which takes its height from the bar above it. */
function createStack({ tiltsDeg }: TiltBar, limitDeg: number): stackDataItem {
  const { level, clockwise, counterclockwise } = tiltsDeg;
  const minDeg = (limitDeg * MIN_BAR_HEIGHT_PT) / HALF_HEIGHT_PT;
  const levelDeg = level === null ? 0 : minDeg;
  const upDeg = counterclockwise === null ? 0 : Math.max(counterclockwise - levelDeg, minDeg);
  const downDeg = clockwise === null ? 0 : Math.max(clockwise, minDeg);
  return {
    stacks: [
      { value: levelDeg, color: colors.level },
      { value: upDeg, color: colors.counterclockwise },
      { value: -downDeg, color: colors.clockwise },
    ],
  };
}

/** Returns, for example, "9 January: 1.2° clockwise, 1.2° counter-clockwise". */
function formatBarLabel(bar: TiltBar, today: string): string {
  const shots = DIRECTIONS.flatMap((direction) => {
    const tiltDeg = bar.tiltsDeg[direction];
    if (tiltDeg === null) return [];
    return direction === 'level'
      ? 'level'
      : `${formatDegrees(tiltDeg)} ${formatDirection(direction)}`;
  });
  return `${formatDateRange(bar, today)}: ${shots.join(', ')}`;
}

interface TiltChartProps {
  series: TiltSeries;
  onOpenBar: (bar: TiltBar) => void;
}

export function TiltChart({ series: { bars, endDate }, onOpenBar }: TiltChartProps): ReactElement {
  const [plotSize, handleLayout] = useLayoutSize();
  const tiltsDeg = bars.flatMap((bar) => Object.values(bar.tiltsDeg));
  const limitDeg = Math.ceil(Math.max(1, ...tiltsDeg.map((tiltDeg) => tiltDeg ?? 0)));
  const barPitch = (plotSize?.width ?? 0) / bars.length;

  return (
    <View className="h-[132px] flex-row">
      <View aria-hidden className="w-8 justify-between">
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
          <View aria-hidden>
            <BarChart
              stackData={bars.map((bar) => createStack(bar, limitDeg))}
              width={plotSize.width}
              height={HALF_HEIGHT_PT}
              maxValue={limitDeg}
              mostNegativeValue={-limitDeg}
              noOfSections={1}
              noOfSectionsBelowXAxis={1}
              barWidth={barPitch * BAR_WIDTH_FRACTION}
              spacing={barPitch * (1 - BAR_WIDTH_FRACTION)}
              initialSpacing={(barPitch * (1 - BAR_WIDTH_FRACTION)) / 2}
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
          </View>
        )}
        {/* The library's own targets are only as tall as their bars, and have no labels. */}
        <View className="absolute inset-0 flex-row">
          {bars.map((bar) =>
            bar.entries.length === 0 ? (
              <View key={bar.endDate} className="flex-1" />
            ) : (
              <Pressable
                key={bar.endDate}
                role="button"
                aria-label={formatBarLabel(bar, endDate)}
                className="flex-1 active:bg-foreground/20"
                onPress={() => onOpenBar(bar)}
              />
            ),
          )}
        </View>
      </View>
    </View>
  );
}
