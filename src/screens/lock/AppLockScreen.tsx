import { useContext, useState, type ReactElement } from 'react';
import { useBackButton } from '../../components/hooks/useBackButton';
import { TopBar } from '../../components/screen/TopBar';
import { showToast } from '../../components/Toast';
import { useAppDispatch } from '../../store/hooks';
import { savePasscode, turnOffAppLock } from '../../store/thunks/appLock';
import { AppLockOverview } from './AppLockOverview';
import { PasscodeCreation } from './PasscodeCreation';
import { PasscodeVerification } from './PasscodeVerification';
import { UnlockContext } from './UnlockContext';

type Step = 'overview' | 'create' | 'verifyChange' | 'change' | 'verifyTurnOff';

/** Sets up, changes and removes the lock. */
export function AppLockScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const unlock = useContext(UnlockContext);
  const [step, setStep] = useState<Step>('overview');
  const showOverview = (): void => setStep('overview');
  useBackButton(showOverview, step !== 'overview');

  async function saveNewPasscode(passcode: string): Promise<void> {
    // Otherwise the lock would cover this screen as soon as it is on.
    unlock();
    if (await dispatch(savePasscode(passcode))) {
      showToast(step === 'create' ? 'App lock is on' : 'Passcode changed');
      showOverview();
    }
  }

  async function turnOffLock(): Promise<void> {
    if (await dispatch(turnOffAppLock())) {
      showToast('App lock is off');
    }
    showOverview();
  }

  if (step === 'overview') {
    return (
      <AppLockOverview
        onSetUp={() => setStep('create')}
        onChange={() => setStep('verifyChange')}
        onTurnOff={() => setStep('verifyTurnOff')}
      />
    );
  }
  const header = <TopBar isOnScene exitKind="close" onExit={showOverview} />;
  if (step === 'create' || step === 'change') {
    return <PasscodeCreation header={header} onConfirmed={saveNewPasscode} />;
  }
  return (
    <PasscodeVerification
      header={header}
      title="Enter current passcode"
      onVerified={
        step === 'verifyChange' ? () => setStep('change') : turnOffLock
      }
    />
  );
}
