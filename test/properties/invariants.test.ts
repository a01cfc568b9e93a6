import fc from 'fast-check';
import { createState } from '../../dev/sampleData/builders';
import type { ScheduledNotification } from '../../dev/standIns/fakeNotifier';
import { getBestStreak, getCurrentStreak } from '../../src/domain/nightChecks';
import { getReminders } from '../../src/domain/reminders';
import type { RootState } from '../../src/store/rootReducer';
import { selectNightDates } from '../../src/store/selectors/nightChecks';
import { selectRuns } from '../../src/store/selectors/runs';
import { createTestServices, launchStore } from '../createTestServices';
import { runStep, stepArbitrary, type Step } from './steps';

const SEED = 20270110;
const SEQUENCE_COUNT = 60;
/** Shortly before daylight saving starts in New York and London. */
const START_TIME = new Date('2027-03-11T20:00:00Z');
const MAX_PENDING_COUNT = 50;

interface Transition {
  step: Step;
  previousState: RootState;
  state: RootState;
  pending: ScheduledNotification[];
}

/** Runs random sequences through the real store and calls `assertInvariant` after every step. */
function checkInvariant(
  assertInvariant: (transition: Transition) => void,
): Promise<void> {
  const stepsArbitrary = fc.array(stepArbitrary, {
    maxLength: 30,
    size: 'max',
  });
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      setTimeZone('UTC');
      jest.setSystemTime(START_TIME);
      const services = createTestServices(createState());
      const store = await launchStore(services);
      for (const step of steps) {
        const previousState = store.getState();
        await runStep(step, store, services);
        const pending = services.notifier.getScheduled();
        assertInvariant({
          step,
          previousState,
          state: store.getState(),
          pending,
        });
      }
      store.stopListeners();
    }),
    { seed: SEED, numRuns: SEQUENCE_COUNT },
  );
}

describe('after any sequence of actions and clock changes', () => {
  it('has exactly one open run', () =>
    checkInvariant(({ state }) => {
      const openRuns = selectRuns(state).filter(run => run.endAt === null);

      expect(openRuns).toHaveLength(1);
    }));

  it('has no overlapping runs', () =>
    checkInvariant(({ state }) => {
      const boundaries = [...selectRuns(state)]
        .reverse()
        .flatMap(({ startAt, endAt }) => [startAt, endAt ?? []].flat());

      expect(boundaries).toEqual([...boundaries].sort());
    }));

  it('changes no run on an urge, a check or a clock change', () =>
    checkInvariant(({ step, previousState, state }) => {
      const runSteps = ['reportContact', 'undoContact', 'editStart'];

      if (!runSteps.includes(step.type)) {
        expect(state.runs).toEqual(previousState.runs);
      }
    }));

  it('has a current streak no greater than the best', () =>
    checkInvariant(({ state }) => {
      const nightDates = selectNightDates(state);

      expect(getCurrentStreak(nightDates, new Date())).toBeLessThanOrEqual(
        getBestStreak(nightDates),
      );
    }));

  it('has at most 50 pending notifications', () =>
    checkInvariant(({ pending }) => {
      expect(pending.length).toBeLessThanOrEqual(MAX_PENDING_COUNT);
    }));

  it('has no pending notification in the past', () =>
    checkInvariant(({ pending }) => {
      expect(pending.filter(({ fireAt }) => fireAt <= new Date())).toEqual([]);
    }));

  it('has exactly the pending notifications that the state calls for', () =>
    checkInvariant(({ state, pending }) => {
      const { profile, nightChecks } = state;
      const [{ startAt }] = selectRuns(state);
      const formatEntries = (items: ScheduledNotification[]) =>
        items.map(({ id, fireAt }) => `${id} ${fireAt.toISOString()}`).sort();

      const expected = getReminders(
        { profile: profile!, startAt, nightChecks },
        new Date(),
      );

      expect(formatEntries(pending)).toEqual(formatEntries(expected));
    }));
});
