import {
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppLockContext } from '../../hooks/useAppLock';
import { useAppSelector } from '../../store/hooks';
import { LockOverlay } from './LockOverlay';
import { ProtectedContent } from './ProtectedContent';
import { UnlockContext } from './UnlockContext';
import { useBackgroundLock } from './useBackgroundLock';
import { usePasscodeCleanup } from './usePasscodeCleanup';

/** Covers its children with the lock screen. Render it only after the storage read has settled. */
export function AppLockGate({ children }: PropsWithChildren): ReactElement {
  const [isVerified, setIsVerified] = useState(false);
  const [isPasscodeMissing, setIsPasscodeMissing] = useState(false);
  const [overlayKey, setOverlayKey] = useState(0);
  const [contentKey, setContentKey] = useState(0);
  // After a failed read the setting is unknown, so the lock is on until the Keychain reports no passcode.
  const isLockOn = useAppSelector(({ startup, preferences }) =>
    startup.loadStatus === 'failed'
      ? !isPasscodeMissing
      : preferences.appLockOn,
  );
  const isLocked = isLockOn && !isVerified;

  const unlock = useCallback(() => setIsVerified(true), []);
  const lock = useCallback(() => {
    setIsVerified(false);
    // A new overlay discards typed digits, open dialogs and a verification in flight.
    setOverlayKey(key => key + 1);
  }, []);
  const runWithoutLocking = useBackgroundLock(lock);

  usePasscodeCleanup(() => {
    // Whoever deletes from the lock screen must not see what the mounted screens still hold.
    if (isLocked) {
      setContentKey(key => key + 1);
    }
  });

  const appLock = useMemo(
    () => ({ isLocked, runWithoutLocking }),
    [isLocked, runWithoutLocking],
  );
  return (
    <AppLockContext value={appLock}>
      <UnlockContext value={unlock}>
        <ProtectedContent key={contentKey} isLocked={isLocked}>
          {children}
        </ProtectedContent>
      </UnlockContext>
      {isLocked && (
        <LockOverlay
          key={overlayKey}
          onUnlock={unlock}
          onPasscodeMissing={() => setIsPasscodeMissing(true)}
        />
      )}
    </AppLockContext>
  );
}
