import { memo, useId, type ReactElement } from 'react';
import type { Animated } from 'react-native';
import {
  Circle,
  Defs,
  LinearGradient,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useReduceMotion } from '../../../../components/SystemSettings';
import type { Exercise } from '../../../../content/exercises';
import { getFigureSize } from '../../../../domain/exerciseTiming';
import { interpolateCurve, Layer } from './figureParts';

interface BreathingSunProps {
  exercise: Exercise;
  roundPosition: Animated.Value;
  /** The radius at full size. */
  radius: number;
}

/** Large enough for the seconds on top of it. */
const MIN_RADIUS = 34;

/** The sun that all figures share. It swells with the breath; with Reduce Motion only its glow changes. */
export const BreathingSun = memo(function RenderBreathingSun({
  exercise,
  roundPosition,
  radius,
}: BreathingSunProps): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const isReduceMotionEnabled = useReduceMotion();
  const interpolateSize = (
    minimum: number,
  ): Animated.AnimatedInterpolation<number> =>
    interpolateCurve(
      roundPosition,
      exercise.phases.length,
      position => minimum + (1 - minimum) * getFigureSize(exercise, position),
    );
  const transform = [
    { scale: isReduceMotionEnabled ? 1 : interpolateSize(MIN_RADIUS / radius) },
  ];
  return (
    <>
      <Layer
        size={radius * 4}
        style={{ transform, opacity: interpolateSize(0.35) }}
      >
        <Defs>
          <RadialGradient id={`${id}glow`}>
            <Stop offset="0.4" stopColor={colors.skyGlow} stopOpacity={0.55} />
            <Stop offset="0.7" stopColor={colors.skyGlow} stopOpacity={0.12} />
            <Stop offset="1" stopColor={colors.skyGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={radius * 2} fill={`url(#${id}glow)`} />
        <Circle r={radius * 1.26} fill={colors.sunTop} opacity={0.16} />
      </Layer>
      <Layer size={radius * 2} style={{ transform }}>
        <Defs>
          <LinearGradient id={`${id}disk`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.sunTop} />
            <Stop offset="1" stopColor={colors.sunBottom} />
          </LinearGradient>
        </Defs>
        <Circle r={radius} fill={`url(#${id}disk)`} />
      </Layer>
    </>
  );
});
