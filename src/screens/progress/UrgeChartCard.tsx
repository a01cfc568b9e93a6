import dayjs from 'dayjs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Divider } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Inline, Stack } from '../../components/Stack';
import { useDateFormatter } from '../../components/SystemSettings';
import { ThemedText } from '../../components/ThemedText';
import {
  getDailyUrges,
  getUrgeTotal,
  type DailyUrges,
} from '../../domain/dailyUrges';
import type { UrgeLog } from '../../domain/records';
import { useClockValue } from '../../hooks/useClockValue';
import { formatCount, formatInteger } from '../../utils/formatCount';
import { UrgeChart } from './UrgeChart';
import { UrgeLegend } from './UrgeSeries';

const RANGE_OPTIONS = [7, 14, 30].map(value => ({
  value,
  label: String(value),
}));
const DEFAULT_DAY_COUNT = 14;

function describeCounts({ resistedCount, actedOnCount }: DailyUrges): string {
  const parts = [
    resistedCount > 0 && `${formatInteger(resistedCount)} not acted on`,
    actedOnCount > 0 && `${formatInteger(actedOnCount)} reached out`,
  ];
  return parts.filter(Boolean).join(', ') || 'No urges logged';
}

export function UrgeChartCard({
  urgeLogs,
}: {
  urgeLogs: UrgeLog[];
}): ReactElement {
  const { formatDay } = useDateFormatter();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [selectedStartAt, setSelectedStartAt] = useState<string>();
  // Midnight also changes with the time zone, which moves urges between days.
  const todayTime = useClockValue(now => dayjs(now).startOf('day').valueOf());
  const days = useMemo(
    () => getDailyUrges(urgeLogs, new Date(todayTime), dayCount),
    [urgeLogs, todayTime, dayCount],
  );
  const dayNames = useMemo(
    () => days.map(day => formatDay(day.startAt, new Date(todayTime))),
    [days, formatDay, todayTime],
  );
  const lastIndex = dayCount - 1;
  const pickedIndex = days.findIndex(day => day.startAt === selectedStartAt);
  const selectedIndex = pickedIndex === -1 ? lastIndex : pickedIndex;
  const urgeCount = days.reduce((sum, day) => sum + getUrgeTotal(day), 0);

  function describeDay(index: number): string {
    return `${dayNames[index]}: ${describeCounts(days[index])}.`;
  }

  function selectDay(index: number): void {
    setSelectedStartAt(days[index].startAt);
    AccessibilityInfo.announceForAccessibility(describeDay(index));
  }

  const textEquivalent = [
    `${formatCount(urgeCount, 'urge')} in the last ${dayCount} days.`,
    ...days.flatMap((day, index) =>
      getUrgeTotal(day) > 0 ? describeDay(index) : [],
    ),
  ].join(' ');

  return (
    <Card gap="md">
      <Inline wraps gap="sm" justify="space-between">
        <Stack>
          <ThemedText role="heading" variant="label">
            Urges each day
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            Last {dayCount} days
          </ThemedText>
        </Stack>
        <SegmentedControl
          isCompact
          label="Days shown"
          options={RANGE_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      </Inline>
      <UrgeChart
        days={days}
        label={textEquivalent}
        selectedIndex={urgeCount > 0 ? selectedIndex : undefined}
        onSelect={selectDay}
      />
      {urgeCount === 0 ? (
        <ThemedText variant="caption" color="secondaryText">
          No urges logged in the last {dayCount} days.
        </ThemedText>
      ) : (
        <Stack gap="sm">
          <UrgeLegend />
          <Divider />
          <Inline>
            <IconButton
              icon={ChevronLeft}
              label="Previous day"
              color="primaryText"
              disabled={selectedIndex === 0}
              onPress={() => selectDay(selectedIndex - 1)}
            />
            <Stack isFlexible accessible>
              <ThemedText variant="smallLabel" align="center">
                {dayNames[selectedIndex]}
              </ThemedText>
              <ThemedText
                variant="caption"
                color="secondaryText"
                align="center"
              >
                {describeCounts(days[selectedIndex])}
              </ThemedText>
            </Stack>
            <IconButton
              icon={ChevronRight}
              label="Next day"
              color="primaryText"
              disabled={selectedIndex === lastIndex}
              onPress={() => selectDay(selectedIndex + 1)}
            />
          </Inline>
        </Stack>
      )}
    </Card>
  );
}

/** Replaces UrgeChartCard until the first urge is logged. */
export function EmptyUrgeChartCard(): ReactElement {
  return (
    <Card>
      <Row
        icon={ChartColumn}
        title="No urges logged yet"
        subtitle="When an urge comes, tap “I want to reach out” on Home. Each one shows up here, day by day."
      />
    </Card>
  );
}
