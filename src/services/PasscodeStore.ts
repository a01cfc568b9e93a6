export interface PasscodeRecord {
  passcode: string;
  failedAttemptCount: number;
  /** Epoch milliseconds of the latest wrong attempt. */
  lastFailedAt: number | null;
}

/** The Keychain or Keystore. Each method rejects when it is unavailable. */
export interface PasscodeStore {
  readRecord(): Promise<PasscodeRecord | null>;
  writeRecord(record: PasscodeRecord): Promise<void>;
  clearRecord(): Promise<void>;
}
