import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import type { Exercise } from '../../../content/exercises';
import { getExercisePosition } from '../../../domain/exerciseTiming';
import { SECOND_MS } from '../../../domain/time';
import type { PausableTimer } from '../../../hooks/usePausableTimer';

/**
 * Returns the position in the round, counted in phases, as a value on the native driver.
 * Each phase sets it from the timer again, so the figure cannot drift from the labels.
 */
export function useRoundPosition(
  exercise: Exercise,
  { status, elapsedSeconds, getElapsedMs }: PausableTimer,
): Animated.Value {
  const [roundPosition] = useState(() => new Animated.Value(0));
  const { phaseIndex } = getExercisePosition(exercise, elapsedSeconds);

  useEffect(() => {
    const position = getExercisePosition(exercise, getElapsedMs() / SECOND_MS);
    roundPosition.setValue(position.phaseIndex + position.phaseProgress);
    if (status !== 'running') {
      return undefined;
    }
    const animation = Animated.timing(roundPosition, {
      toValue: position.phaseIndex + 1,
      duration: position.phaseSecondsLeft * SECOND_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [exercise, status, phaseIndex, getElapsedMs, roundPosition]);

  return roundPosition;
}
