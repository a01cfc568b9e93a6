import {
  getRemainingDelaySeconds,
  isLastFailureInFuture,
  NO_FAILED_ATTEMPTS,
  type FailedAttempts,
} from '../../domain/passcode';
import type { PasscodeRecord } from '../../services/PasscodeStore';
import type { Services } from '../../services/Services';
import { preferencesEdited } from '../slices/preferences';
import type { AppThunk, SaveThunk } from '../types';
import { saveChange } from './storage';

// preferences.appLockOn decides whether the app locks. It is set after the passcode is written and
// unset before the passcode is cleared, so a failure between the two leaves only an unused passcode.

export type PasscodeStatus =
  | { kind: 'stored'; attempts: FailedAttempts }
  | { kind: 'missing' | 'unavailable' };

export type VerificationResult = PasscodeStatus | { kind: 'correct' };

function getStatus(record: PasscodeRecord | null): PasscodeStatus {
  if (record === null) {
    return { kind: 'missing' };
  }
  const { failedAttemptCount, lastFailedAt } = record;
  return { kind: 'stored', attempts: { failedAttemptCount, lastFailedAt } };
}

/** Restarts the delay if the clock was set back, which would otherwise extend it by that amount. */
async function readRecord({
  passcodeStore,
  clock,
}: Services): Promise<PasscodeRecord | null> {
  const record = await passcodeStore.readRecord();
  const now = clock.now();
  if (record === null || !isLastFailureInFuture(record, now)) {
    return record;
  }
  const correctedRecord = { ...record, lastFailedAt: now.getTime() };
  await passcodeStore.writeRecord(correctedRecord);
  return correctedRecord;
}

export function readPasscodeStatus(): AppThunk<Promise<PasscodeStatus>> {
  return (_dispatch, _getState, { services }) =>
    readRecord(services).then(getStatus, () => ({ kind: 'unavailable' }));
}

/** Compares `passcode` with the stored one, unless a delay is running. */
export function verifyPasscode(
  passcode: string,
): AppThunk<Promise<VerificationResult>> {
  return async (_dispatch, _getState, { services }) => {
    const { passcodeStore, clock } = services;
    try {
      const record = await readRecord(services);
      const now = clock.now();
      if (record === null || getRemainingDelaySeconds(record, now) > 0) {
        return getStatus(record);
      }
      // Counted before the comparison, so that a failed write or a killed app gives no free attempt.
      const countedRecord = {
        ...record,
        failedAttemptCount: record.failedAttemptCount + 1,
        lastFailedAt: now.getTime(),
      };
      await passcodeStore.writeRecord(countedRecord);
      if (passcode !== record.passcode) {
        return getStatus(countedRecord);
      }
      // If this reset fails, the passcode was still correct, and the next unlock resets the count.
      await passcodeStore
        .writeRecord({ passcode, ...NO_FAILED_ATTEMPTS })
        .catch(() => undefined);
      return { kind: 'correct' };
    } catch {
      return { kind: 'unavailable' };
    }
  };
}

/** Clears the stored passcode if storage was read and says that the lock is off. */
export function clearUnusedPasscode(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const { startup, preferences } = getState();
    if (startup.loadStatus !== 'loaded' || preferences.appLockOn) {
      return;
    }
    try {
      await services.passcodeStore.clearRecord();
    } catch {
      // The passcode is ignored while appLockOn is false, and the next set-up replaces it.
    }
  };
}

/** Stores `passcode` and turns the lock on. If the lock is on, verify the current passcode first. */
export function savePasscode(passcode: string): SaveThunk {
  return async (dispatch, getState, { services, onWriteError }) => {
    // After a failed read the lock looks off, so a set-up would replace a passcode without verifying it.
    if (getState().startup.loadStatus !== 'loaded') {
      onWriteError();
      return false;
    }
    try {
      await services.passcodeStore.writeRecord({
        passcode,
        ...NO_FAILED_ATTEMPTS,
      });
    } catch {
      onWriteError();
      return false;
    }
    return getState().preferences.appLockOn || dispatch(saveLockSetting(true));
  };
}

/** Verify the current passcode first. */
export function turnOffAppLock(): SaveThunk {
  return saveLockSetting(false);
}

function saveLockSetting(appLockOn: boolean): SaveThunk {
  return async dispatch => {
    const isSaved = await dispatch(
      saveChange(preferencesEdited({ appLockOn })),
    );
    await dispatch(clearUnusedPasscode());
    return isSaved;
  };
}
