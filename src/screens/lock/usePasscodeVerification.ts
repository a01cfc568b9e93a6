import { useCallback, useEffect, useState } from 'react';
import {
  getRemainingDelaySeconds,
  isLastFailureInFuture,
  NO_FAILED_ATTEMPTS,
} from '../../domain/passcode';
import { useClockValue } from '../../hooks/useClockValue';
import { useAppDispatch } from '../../store/hooks';
import {
  readPasscodeStatus,
  verifyPasscode,
  type VerificationResult,
} from '../../store/thunks/appLock';

interface PasscodeVerificationState {
  status: VerificationResult['kind'] | 'loading';
  remainingDelaySeconds: number;
  reloadStatus(): Promise<void>;
  /** Resolves to whether `passcode` was wrong. */
  submitPasscode(passcode: string): Promise<boolean>;
}

export function usePasscodeVerification(): PasscodeVerificationState {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<VerificationResult>();
  const attempts =
    result?.kind === 'stored' ? result.attempts : NO_FAILED_ATTEMPTS;
  const remainingDelaySeconds = useClockValue(now =>
    getRemainingDelaySeconds(attempts, now),
  );
  const isClockSetBack = useClockValue(now =>
    isLastFailureInFuture(attempts, now),
  );

  const reloadStatus = useCallback(
    async () => setResult(await dispatch(readPasscodeStatus())),
    [dispatch],
  );

  const needsReload = result === undefined || isClockSetBack;
  useEffect(() => {
    if (needsReload) {
      reloadStatus();
    }
  }, [needsReload, reloadStatus]);

  async function submitPasscode(passcode: string): Promise<boolean> {
    const nextResult = await dispatch(verifyPasscode(passcode));
    setResult(nextResult);
    return nextResult.kind === 'stored';
  }

  return {
    status: result?.kind ?? 'loading',
    remainingDelaySeconds,
    reloadStatus,
    submitPasscode,
  };
}
