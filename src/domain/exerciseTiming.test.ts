import { EXERCISE_IDS, EXERCISES } from '../content/exercises';
import {
  getExercisePosition,
  getFigureSize,
  getTotalSeconds,
} from './exerciseTiming';

const { box, counting, tension } = EXERCISES;

describe('getTotalSeconds', () => {
  it('multiplies the length of a round by the round count', () => {
    expect(getTotalSeconds(box)).toBe(96);
  });
});

describe('getExercisePosition', () => {
  it.each([
    [0, 0, 'Breathe in', 4],
    [3, 0, 'Breathe in', 1],
    [4, 0, 'Breathe out', 6],
    [9, 0, 'Breathe out', 1],
    [10, 1, 'Breathe in', 4],
    [99, 9, 'Breathe out', 1],
  ])(
    'locates second %d in round %d at "%s" with %d seconds left',
    (elapsedSeconds, roundIndex, label, phaseSecondsLeft) => {
      expect(getExercisePosition(counting, elapsedSeconds)).toMatchObject({
        roundIndex,
        label,
        phaseSecondsLeft,
      });
    },
  );

  it('gives the progress within a phase for a fractional time', () => {
    expect(getExercisePosition(counting, 5.5).phaseProgress).toBe(0.25);
  });

  it.each([100, 500])(
    'stays at the end of the last phase at second %d',
    elapsedSeconds => {
      expect(getExercisePosition(counting, elapsedSeconds)).toMatchObject({
        roundIndex: 9,
        phaseIndex: 1,
        phaseProgress: 1,
      });
    },
  );

  it('counts from one again after the fifth breath', () => {
    const hints = [44, 54].map(
      seconds => getExercisePosition(counting, seconds).hint,
    );

    expect(hints).toEqual([
      'Slowly, and count “five”',
      'Slowly, and count “one”',
    ]);
  });

  it('names the muscle group of the round', () => {
    expect(getExercisePosition(tension, 40).label).toBe('Tense your shoulders');
  });
});

describe('getFigureSize', () => {
  it('grows on the breath in, holds, and shrinks on the breath out', () => {
    const sizes = [0, 1, 1.5, 2, 3, 3.5].map(position =>
      getFigureSize(box, position),
    );

    expect(sizes).toEqual([0, 1, 1, 1, 0, 0]);
  });

  it.each(EXERCISE_IDS)(
    'ends a round of %s at the size that starts the next',
    id => {
      const exercise = EXERCISES[id];

      expect(getFigureSize(exercise, exercise.phases.length)).toBe(
        getFigureSize(exercise, 0),
      );
    },
  );
});
