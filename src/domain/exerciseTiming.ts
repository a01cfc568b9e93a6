import type { Exercise } from '../content/exercises';

export interface ExercisePosition {
  roundIndex: number;
  phaseIndex: number;
  /** The part of the phase that has passed, from 0 to 1. */
  phaseProgress: number;
  phaseSecondsLeft: number;
  label: string;
  hint: string;
}

function getRoundSeconds({ phases }: Exercise): number {
  return phases.reduce((total, phase) => total + phase.seconds, 0);
}

export function getTotalSeconds(exercise: Exercise): number {
  return getRoundSeconds(exercise) * exercise.roundCount;
}

/** Locates `elapsedSeconds` in `exercise`. A time at or past the end gives the end of the last phase. */
export function getExercisePosition(
  exercise: Exercise,
  elapsedSeconds: number,
): ExercisePosition {
  const { phases, roundCount } = exercise;
  const roundSeconds = getRoundSeconds(exercise);
  const roundIndex = Math.min(
    Math.floor(elapsedSeconds / roundSeconds),
    roundCount - 1,
  );
  let offset = Math.min(
    elapsedSeconds - roundIndex * roundSeconds,
    roundSeconds,
  );
  let phaseIndex = 0;
  while (
    phaseIndex < phases.length - 1 &&
    offset >= phases[phaseIndex].seconds
  ) {
    offset -= phases[phaseIndex].seconds;
    phaseIndex += 1;
  }
  const { seconds, labels, hints } = phases[phaseIndex];
  return {
    roundIndex,
    phaseIndex,
    phaseProgress: offset / seconds,
    phaseSecondsLeft: seconds - offset,
    label: labels[roundIndex % labels.length],
    hint: hints[roundIndex % hints.length],
  };
}

/**
 * Returns the size of the figure, from 0 to 1, at `roundPosition`, which counts phases:
 * 1.5 is the middle of the second phase. Each phase eases in and out.
 */
export function getFigureSize(
  { phases }: Exercise,
  roundPosition: number,
): number {
  const phaseIndex = Math.min(Math.floor(roundPosition), phases.length - 1);
  const startSize =
    phases[(phaseIndex + phases.length - 1) % phases.length].endSize;
  const easedProgress =
    (1 - Math.cos((roundPosition - phaseIndex) * Math.PI)) / 2;
  return startSize + (phases[phaseIndex].endSize - startSize) * easedProgress;
}
