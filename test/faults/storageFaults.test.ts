import fc from 'fast-check';
import {
  CHANGES,
  FaultSimulation,
  type Observation,
  type Step,
} from './FaultSimulation';
import type { Fault } from './unreliableStorage';

const SEED = 20270110;

const stepsArbitrary = fc.array(
  fc.oneof(
    { weight: 14, arbitrary: fc.constantFrom<Step>(...CHANGES) },
    { weight: 9, arbitrary: fc.constant<Step>('wait') },
    { weight: 3, arbitrary: fc.constant<Step>('relaunch') },
    { weight: 1, arbitrary: fc.constant<Step>('deleteAllData') },
  ),
  { minLength: 5, maxLength: 30, size: 'max' },
);

const faultsArbitrary = fc.array(
  fc.oneof(
    { weight: 12, arbitrary: fc.constant<Fault>('none') },
    { weight: 6, arbitrary: fc.constantFrom<Fault>('slow', 'rejected') },
    {
      weight: 1,
      arbitrary: fc.constantFrom<Fault>(
        'interruptedBefore',
        'interruptedAfter',
      ),
    },
  ),
  { maxLength: 50, size: 'max' },
);

/** Runs `numRuns` random sequences and passes what each relaunch finds to `checkObservation`. */
function checkSequences(
  numRuns: number,
  urgeCount: number,
  checkObservation: (observation: Observation) => void,
): Promise<void> {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
      const simulation = new FaultSimulation([...faults], urgeCount);
      for (const step of steps) {
        await simulation.runStep(step);
      }
      await simulation.kill();
      simulation.observations.forEach(checkObservation);
    }),
    { seed: SEED, numRuns },
  );
}

describe('with rejected, slow and interrupted storage calls, a relaunch at any point finds', () => {
  it('every change that was reported as done, and no part of another', async () => {
    await checkSequences(1000, 3, ({ storedRecords, allowedRecords }) => {
      expect(allowedRecords).toContainEqual(storedRecords);
    });
  });

  it('no part of a change that is larger than one batch', async () => {
    await checkSequences(60, 1500, ({ storedRecords, allowedRecords }) => {
      expect(allowedRecords).toContainEqual(storedRecords);
    });
  });

  it('no draft beside the entry that it became', async () => {
    await checkSequences(
      300,
      0,
      ({ storedState: { drafts, journalEntries } }) => {
        expect(
          Object.keys(drafts).filter(draftKey => draftKey in journalEntries),
        ).toEqual([]);
      },
    );
  });
});
