import type { FailedAttempts } from '../domain/passcode';

export interface PasscodeRecord extends FailedAttempts {
  passcode: string;
}

/** The Keychain or Keystore. Each method rejects when it is unavailable. */
export interface PasscodeStore {
  readRecord(): Promise<PasscodeRecord | null>;
  /** If it rejects, the previous record remains. */
  writeRecord(record: PasscodeRecord): Promise<void>;
  clearRecord(): Promise<void>;
}
