import { useState, type ReactElement, type ReactNode } from 'react';
import { PasscodeEntry } from './PasscodeEntry';

interface PasscodeCreationProps {
  header: ReactNode;
  /** Called once the same passcode has been entered twice. */
  onConfirmed(passcode: string): Promise<void>;
}

export function PasscodeCreation({
  header,
  onConfirmed,
}: PasscodeCreationProps): ReactElement {
  const [firstEntry, setFirstEntry] = useState<string>();

  async function submitEntry(passcode: string): Promise<string | undefined> {
    if (firstEntry === undefined) {
      setFirstEntry(passcode);
    } else if (passcode === firstEntry) {
      await onConfirmed(passcode);
    } else {
      setFirstEntry(undefined);
      return "Those didn't match. Start again.";
    }
    return undefined;
  }

  return (
    <PasscodeEntry
      header={header}
      {...(firstEntry === undefined
        ? { title: 'Choose a passcode', message: 'One that nobody could guess' }
        : { title: 'Enter it again', message: "It can't be recovered later" })}
      onSubmit={submitEntry}
    />
  );
}
