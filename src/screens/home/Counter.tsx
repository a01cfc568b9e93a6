import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Inline } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import type { Run } from '../../domain/records';
import {
  getElapsedTime,
  getRemainingTime,
  getRunStatus,
} from '../../domain/runs';
import { SECOND_MS } from '../../domain/time';
import { useNow } from '../../hooks/useClockValue';
import { useServices } from '../../services/Services';
import { textVariants } from '../../theme/typography';
import {
  formatCount,
  formatInteger,
  formatTwoDigits,
  getNounForm,
} from '../../utils/formatCount';

/** The width of two of Poppins' widest digits, as a multiple of the font size. */
const DIGIT_PAIR_WIDTH = 1.36;

/** The live count or countdown. It is the only component that renders each second. */
export function Counter({ run }: { run: Run }): ReactElement {
  const now = useNow(SECOND_MS);
  const getDuration =
    getRunStatus(run, now) === 'upcoming' ? getRemainingTime : getElapsedTime;
  const { days, hours, minutes, seconds } = getDuration(run.startAt, now);
  // The label omits seconds, so a screen reader does not speak every tick.
  const label = [
    formatCount(days, 'day'),
    formatCount(hours, 'hour'),
    formatCount(minutes, 'minute'),
  ].join(', ');
  return (
    <View accessible role="timer" aria-label={label}>
      <Inline wraps align="baseline">
        <ThemedText variant="counter" color="onScene">
          {formatInteger(days)}
        </ThemedText>
        <ThemedText
          variant="title"
          weight="medium"
          color="onScene"
        >{` ${getNounForm(days, 'day')}`}</ThemedText>
      </Inline>
      <Inline gap="sm">
        <TimeUnit value={hours} unit="h" />
        <TimeUnit value={minutes} unit="m" />
        <TimeUnit value={seconds} unit="s" />
      </Inline>
    </View>
  );
}

/** Poppins has no tabular figures, so the digits sit in a cell of fixed width. */
function TimeUnit({
  value,
  unit,
}: {
  value: number;
  unit: string;
}): ReactElement {
  const { useFontScale } = useServices();
  const { fontSize, maxScale } = textVariants.subtitle;
  const width =
    fontSize * DIGIT_PAIR_WIDTH * Math.min(useFontScale(), maxScale);
  return (
    <Inline align="baseline">
      <ThemedText
        variant="subtitle"
        weight="medium"
        color="onScene"
        align="center"
        style={{ width }}
      >
        {formatTwoDigits(value)}
      </ThemedText>
      <ThemedText variant="smallLabel" weight="regular" color="onScene">
        {unit}
      </ThemedText>
    </Inline>
  );
}
