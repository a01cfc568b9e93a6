import fc from 'fast-check';
import { v4 as createUuid } from 'uuid';
import { getNightDate } from '../../src/domain/nightChecks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import type { AppStore } from '../../src/store/createAppStore';
import { selectCurrentRun } from '../../src/store/selectors/runs';
import { saveNightCheck } from '../../src/store/thunks/nightChecks';
import { editCount, editProfile } from '../../src/store/thunks/profile';
import { reportContact, undoContact } from '../../src/store/thunks/runs';
import { logUrge } from '../../src/store/thunks/urges';
import type { TestServices } from '../createTestServices';

/** Both ends of the offset range, a 45-minute offset, and daylight saving at midnight. */
const TIME_ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'America/Santiago',
  'America/New_York',
  'Europe/London',
];

function createStepArbitrary<const Type extends string, Value>(
  type: Type,
  value: fc.Arbitrary<Value>,
): fc.Arbitrary<{ type: Type; value: Value }> {
  return fc.record({ type: fc.constant(type), value });
}

/** Milliseconds from now, on scales from the same minute to several months, in both directions. */
const offsetArbitrary = fc.oneof(
  fc.constantFrom(0, DAY_MS),
  fc.integer({ min: -MINUTE_MS, max: MINUTE_MS }),
  fc.integer({ min: -36 * HOUR_MS, max: 36 * HOUR_MS }),
  fc.integer({ min: -40, max: 120 }).map(days => days * DAY_MS),
);

export const stepArbitrary = fc.oneof(
  createStepArbitrary('reportContact', fc.option(offsetArbitrary, { freq: 2 })),
  createStepArbitrary('undoContact', fc.constant(null)),
  createStepArbitrary('editStart', offsetArbitrary),
  createStepArbitrary('logUrge', fc.boolean()),
  createStepArbitrary('saveCheck', fc.boolean()),
  createStepArbitrary('saveCheckNextDay', fc.boolean()),
  createStepArbitrary(
    'editReminders',
    fc.record({
      reminderTime: fc.constantFrom(
        '00:00',
        '02:30',
        '11:59',
        '12:00',
        '21:00',
      ),
      nightlyReminderOn: fc.boolean(),
      milestoneRemindersOn: fc.boolean(),
    }),
  ),
  createStepArbitrary('changeClock', offsetArbitrary),
  createStepArbitrary('changeTimeZone', fc.constantFrom(...TIME_ZONES)),
);

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value>
  ? Value
  : never;

/** Performs `step` through the thunks that the screens use, and waits for the listeners. */
export async function runStep(
  step: Step,
  { dispatch, getState }: AppStore,
  { lifecycle }: TestServices,
): Promise<void> {
  const runId = selectCurrentRun(getState())!.id;
  const getTimeAt = (offset: number) => new Date(Date.now() + offset);

  function changeClock(offset: number): void {
    jest.setSystemTime(getTimeAt(offset));
    lifecycle.setState('active');
  }

  function saveCheck(keptDistance: boolean): Promise<boolean> {
    const nightDate = getNightDate(new Date());
    return dispatch(
      saveNightCheck({ nightDate, keptDistance, pulls: [], note: '' }),
    );
  }

  switch (step.type) {
    case 'reportContact': {
      const contactAt = step.value === null ? null : getTimeAt(step.value);
      await dispatch(reportContact({ runId, contactAt, note: '' }));
      break;
    }
    case 'undoContact':
      await dispatch(undoContact(runId));
      break;
    case 'editStart': {
      const startAt = getTimeAt(step.value).toISOString();
      await dispatch(editCount({ exLabel: 'J', startAt }));
      break;
    }
    case 'logUrge':
      await dispatch(
        logUrge({
          id: createUuid(),
          at: new Date().toISOString(),
          urgeType: 'message',
          actionTaken: 'none',
          actedOn: step.value,
        }),
      );
      break;
    case 'saveCheck':
      await saveCheck(step.value);
      break;
    case 'saveCheckNextDay':
      changeClock(DAY_MS);
      await saveCheck(step.value);
      break;
    case 'editReminders':
      await dispatch(editProfile(step.value));
      break;
    case 'changeClock':
      changeClock(step.value);
      break;
    case 'changeTimeZone':
      setTimeZone(step.value);
      lifecycle.setState('active');
      break;
  }
  await jest.advanceTimersByTimeAsync(0);
}
