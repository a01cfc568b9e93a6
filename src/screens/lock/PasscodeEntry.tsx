import { useRef, useState, type ReactElement } from 'react';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { PASSCODE_LENGTH } from '../../domain/passcode';
import { Keypad } from './Keypad';
import { PasscodeDots } from './PasscodeDots';
import { PasscodeScene, type PasscodeSceneProps } from './PasscodeScene';

interface PasscodeEntryProps extends Omit<PasscodeSceneProps, 'indicator'> {
  /** Disables the keypad, and shows `message` in place of any error. */
  isDisabled?: boolean;
  /** Called after the last digit. Resolves to an error message if `passcode` is rejected. */
  onSubmit(passcode: string): Promise<string | undefined>;
}

/** Collects one passcode at a time from its own keypad, so that no keyboard app sees it. */
export function PasscodeEntry({
  isDisabled = false,
  message,
  onSubmit,
  ...sceneProps
}: PasscodeEntryProps): ReactElement {
  // A ref, because two key presses can arrive before the next render.
  const digitsRef = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  const [error, setError] = useState<string>();
  useAnnouncement(error);

  function setDigits(digits: string): void {
    digitsRef.current = digits;
    setDigitCount(digits.length);
  }

  async function editDigits(digits: string): Promise<void> {
    const isSubmitting = digitsRef.current.length === PASSCODE_LENGTH;
    if (isSubmitting) {
      return;
    }
    setError(undefined);
    setDigits(digits);
    if (digits.length === PASSCODE_LENGTH) {
      setError(await onSubmit(digits));
      setDigits('');
    }
  }

  return (
    <PasscodeScene
      {...sceneProps}
      message={isDisabled ? message : error ?? message}
      indicator={
        <PasscodeDots digitCount={digitCount} hasError={error !== undefined} />
      }
    >
      <Keypad
        isDisabled={isDisabled}
        onDigit={digit => {
          editDigits(digitsRef.current + digit);
        }}
        onDelete={() => {
          editDigits(digitsRef.current.slice(0, -1));
        }}
      />
    </PasscodeScene>
  );
}
