import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Inline, Stack } from '../../components/Stack';
import { useDateFormatter } from '../../components/SystemSettings';
import { ThemedText } from '../../components/ThemedText';
import { getUrgeTotal, type DailyUrges } from '../../domain/dailyUrges';
import { useSeriesStyles } from './UrgeSeries';

interface UrgeChartProps {
  /** Oldest first; the last is today. */
  days: DailyUrges[];
  /** The text equivalent that screen readers speak. */
  label: string;
  selectedIndex: number | undefined;
  onSelect(index: number): void;
}

const PLOT_HEIGHT = 104;
/** Half the line height of an axis label, so that each label is centered on its grid line. */
const PLOT_INSET = 7.5;
const CHART_HEIGHT = PLOT_HEIGHT + 2 * PLOT_INSET;
const BASELINE_Y = PLOT_HEIGHT + PLOT_INSET;
const MIN_AXIS_MAXIMUM = 4;
/** A bar's share of its day's width. */
const BAR_WIDTH_FRACTION = 0.6;

function AxisLabel({ text }: { text: string | number }): ReactElement {
  return (
    <ThemedText variant="micro" weight="regular" color="secondaryText">
      {text}
    </ThemedText>
  );
}

function DateAxis({ days }: Pick<UrgeChartProps, 'days'>): ReactElement {
  const { formatDateAs } = useDateFormatter();
  const middleIndex = Math.floor(days.length / 2);
  // The flex values center the middle label under its bar.
  const middleOffset = middleIndex + 0.5;
  return (
    <Inline aria-hidden>
      <Stack style={{ flex: middleOffset }}>
        <AxisLabel text={formatDateAs('shortDate', days[0].startAt)} />
      </Stack>
      <AxisLabel text={formatDateAs('shortDate', days[middleIndex].startAt)} />
      <Stack align="flex-end" style={{ flex: days.length - middleOffset }}>
        <AxisLabel text="Today" />
      </Stack>
    </Inline>
  );
}

export function UrgeChart({
  days,
  label,
  selectedIndex,
  onSelect,
}: UrgeChartProps): ReactElement {
  const { colors } = useTheme();
  const seriesStyles = useSeriesStyles();
  const [plotWidth, setPlotWidth] = useState(1);
  // An even maximum keeps the middle label an integer.
  const axisMaximum =
    2 * Math.ceil(Math.max(MIN_AXIS_MAXIMUM, ...days.map(getUrgeTotal)) / 2);
  const ticks = [axisMaximum, axisMaximum / 2, 0];
  const unitHeight = PLOT_HEIGHT / axisMaximum;
  const getY = (count: number): number => BASELINE_Y - count * unitHeight;
  const getPercent = (dayOffset: number): string =>
    `${(100 * dayOffset) / days.length}%`;

  // Bars are narrower than a finger, so the plot is one target that picks the nearest.
  function selectNearestDay({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor((nativeEvent.locationX / plotWidth) * days.length);
    onSelect(Math.min(Math.max(index, 0), days.length - 1));
  }

  function renderBar(day: DailyUrges, index: number): ReactElement {
    const column = {
      x: getPercent(index + (1 - BAR_WIDTH_FRACTION) / 2),
      width: getPercent(BAR_WIDTH_FRACTION),
    };
    return (
      <G key={day.startAt}>
        {getUrgeTotal(day) === 0 && (
          <Rect
            {...column}
            y={BASELINE_Y - 3}
            height={3}
            rx={1.5}
            fill={colors.divider}
          />
        )}
        {day.resistedCount > 0 && (
          <Rect
            {...column}
            {...seriesStyles.resisted}
            y={getY(day.resistedCount)}
            height={day.resistedCount * unitHeight}
          />
        )}
        {day.actedOnCount > 0 && (
          <Rect
            {...column}
            {...seriesStyles.actedOn}
            y={getY(getUrgeTotal(day)) - 1}
            height={day.actedOnCount * unitHeight}
          />
        )}
      </G>
    );
  }

  return (
    <Inline gap="sm" align="flex-start">
      <Stack
        aria-hidden
        align="flex-end"
        justify="space-between"
        style={styles.plot}
      >
        {ticks.map(tick => (
          <AxisLabel key={tick} text={tick} />
        ))}
      </Stack>
      <Stack isFlexible gap="xs">
        <View
          accessible
          role="img"
          aria-label={label}
          style={styles.plot}
          onLayout={({ nativeEvent }) => {
            setPlotWidth(nativeEvent.layout.width);
          }}
          onStartShouldSetResponder={() => selectedIndex !== undefined}
          onResponderRelease={selectNearestDay}
        >
          <View style={styles.drawing}>
            {/* On a phone, a shape sized in percent keeps its first size, so a new width needs a new Svg. */}
            <Svg key={plotWidth} width="100%" height={CHART_HEIGHT}>
              {selectedIndex !== undefined && (
                <Rect
                  x={getPercent(selectedIndex)}
                  width={getPercent(1)}
                  height={CHART_HEIGHT}
                  rx={6}
                  fill={colors.primary}
                  opacity={0.14}
                />
              )}
              {ticks.map(tick => (
                <Line
                  key={tick}
                  x2="100%"
                  y1={getY(tick)}
                  y2={getY(tick)}
                  stroke={colors.divider}
                />
              ))}
              {days.map(renderBar)}
            </Svg>
          </View>
        </View>
        <DateAxis days={days} />
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  // locationX is relative to the touched view, which must be the plot and not a bar.
  drawing: { pointerEvents: 'none' },
});
