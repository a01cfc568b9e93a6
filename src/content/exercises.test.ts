import { EXERCISE_IDS, EXERCISES } from './exercises';

describe('exercise content', () => {
  it.each([
    ['counting', [4, 6], 10],
    ['box', [4, 4, 4, 4], 6],
    ['humming', [4, 8], 8],
    ['tension', [5, 15], 6],
  ] as const)(
    'times %s as %j for %d rounds',
    (id, phaseSeconds, roundCount) => {
      expect(EXERCISES[id].phases.map(phase => phase.seconds)).toEqual(
        phaseSeconds,
      );
      expect(EXERCISES[id].roundCount).toBe(roundCount);
    },
  );

  it('tenses six muscle groups in the order that the body figure draws them', () => {
    expect(EXERCISES.tension.phases[0].labels).toEqual(
      ['hands', 'arms', 'shoulders', 'face', 'stomach', 'legs'].map(
        name => `Tense your ${name}`,
      ),
    );
  });

  it.each(EXERCISE_IDS)('tells the user of %s when to stop', id => {
    expect(EXERCISES[id].caution).toContain(
      'Stop if you feel dizzy or more anxious.',
    );
  });

  it.each([
    ['box', 'Skip the holds'],
    ['humming', 'can be overheard'],
    ['tension', 'Skip anything that hurts'],
  ] as const)('gives %s the caution "%s"', (id, caution) => {
    expect(EXERCISES[id].caution).toContain(caution);
  });

  it.each(EXERCISE_IDS)(
    'gives consecutive phases of %s different labels, which the cues rely on',
    id => {
      const { phases } = EXERCISES[id];
      const repeatedLabels = phases.flatMap(({ labels }, index) =>
        labels.filter(label =>
          phases[(index + 1) % phases.length].labels.includes(label),
        ),
      );

      expect(repeatedLabels).toEqual([]);
    },
  );
});
