import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { PasscodeRecord, PasscodeStore } from '../services/PasscodeStore';

const CURRENT_SERVICE = 'app.morrow.passcode';
/**
 * On iOS, setGenericPassword deletes an item and then adds it. This item holds the previous record,
 * so that a write that fails or is killed between those steps does not lose the passcode.
 */
const PREVIOUS_SERVICE = 'app.morrow.passcode.previous';
/** Android rejects an empty username. */
const USERNAME = 'passcode';

async function readItem(service: string): Promise<string | null> {
  const credentials = await getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function writeItem(service: string, value: string): Promise<void> {
  const result = await setGenericPassword(USERNAME, value, {
    service,
    // iOS: never synced and never restored to another device. Readable if the app starts behind the phone's lock screen.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    // Android: a Keystore key that asks for neither biometrics nor the phone's passcode.
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`setGenericPassword returned false for "${service}"`);
  }
}

export const keychainPasscodeStore: PasscodeStore = {
  async readRecord() {
    const json =
      (await readItem(CURRENT_SERVICE)) ?? (await readItem(PREVIOUS_SERVICE));
    return json === null ? null : (JSON.parse(json) as PasscodeRecord);
  },
  async writeRecord(record) {
    const currentJson = await readItem(CURRENT_SERVICE);
    if (currentJson !== null) {
      await writeItem(PREVIOUS_SERVICE, currentJson);
    }
    await writeItem(CURRENT_SERVICE, JSON.stringify(record));
  },
  async clearRecord() {
    // In this order, an interrupted clear cannot restore the previous record.
    await resetGenericPassword({ service: PREVIOUS_SERVICE });
    await resetGenericPassword({ service: CURRENT_SERVICE });
  },
};
