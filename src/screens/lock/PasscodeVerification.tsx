import { useLayoutEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useLatestCallback } from '../../components/hooks/useLatestCallback';
import { formatMinutesAndSeconds } from '../../utils/formatDuration';
import { PasscodeEntry } from './PasscodeEntry';
import { PasscodeScene, type PasscodeSceneProps } from './PasscodeScene';
import { usePasscodeVerification } from './usePasscodeVerification';

interface PasscodeVerificationProps
  extends Pick<PasscodeSceneProps, 'title' | 'header' | 'footer'> {
  onVerified(): void;
  /** Called if the Keychain answers that it holds no passcode. */
  onPasscodeMissing?(): void;
}

/** Asks for the stored passcode, with the delay after wrong attempts and a retry after a Keychain error. */
export function PasscodeVerification({
  onVerified,
  onPasscodeMissing,
  ...sceneProps
}: PasscodeVerificationProps): ReactElement {
  const { status, remainingDelaySeconds, reloadStatus, submitPasscode } =
    usePasscodeVerification();

  // Reported from an effect, so that a result that arrives after unmounting is discarded.
  const reportStatus = useLatestCallback(() => {
    if (status === 'correct') {
      onVerified();
    } else if (status === 'missing') {
      onPasscodeMissing?.();
    }
  });
  useLayoutEffect(reportStatus, [reportStatus, status]);

  if (status === 'missing' || status === 'unavailable') {
    return (
      <PasscodeScene
        {...sceneProps}
        title="We couldn't check your passcode"
        message="Your data is still here. If this keeps happening, check your phone's free space and restart it."
      >
        <Button
          variant="scenePrimary"
          label="Try again"
          onPress={reloadStatus}
        />
      </PasscodeScene>
    );
  }
  const delayMessage = `Try again in ${formatMinutesAndSeconds(
    remainingDelaySeconds,
  )}`;
  return (
    <PasscodeEntry
      {...sceneProps}
      {...(remainingDelaySeconds > 0 && {
        title: 'Too many tries',
        message: delayMessage,
        isDisabled: true,
      })}
      onSubmit={async passcode =>
        (await submitPasscode(passcode)) ? 'Wrong passcode' : undefined
      }
    />
  );
}
