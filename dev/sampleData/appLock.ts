import { NO_FAILED_ATTEMPTS } from '../../src/domain/passcode';
import type { PasscodeRecord } from '../../src/services/PasscodeStore';

export const SAMPLE_PASSCODE = '204816';

export const SAMPLE_PASSCODE_RECORD: PasscodeRecord = {
  passcode: SAMPLE_PASSCODE,
  ...NO_FAILED_ATTEMPTS,
};
