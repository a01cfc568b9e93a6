import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { SAMPLE_PASSCODE_RECORD } from '../../dev/sampleData/appLock';
import { keychainPasscodeStore as store } from './keychainPasscodeStore';

const NEW_RECORD = { ...SAMPLE_PASSCODE_RECORD, passcode: '975310' };

const mockItems = new Map<string, string>();
let mockFailingService: string | undefined;

// Follows RNKeychainManager.mm: a missing item reads as false, and a write deletes before it adds.
jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(async ({ service }) =>
    mockItems.has(service) ? { password: mockItems.get(service) } : false,
  ),
  setGenericPassword: jest.fn(async (_username, password, { service }) => {
    mockItems.delete(service);
    if (service === mockFailingService) {
      throw new Error('SecItemAdd failed');
    }
    mockItems.set(service, password);
    return { service };
  }),
  resetGenericPassword: jest.fn(async ({ service }) => {
    mockItems.delete(service);
    return true;
  }),
}));

beforeEach(() => {
  mockItems.clear();
  mockFailingService = undefined;
});

describe('keychainPasscodeStore', () => {
  it('reads null when no passcode is stored', async () => {
    expect(await store.readRecord()).toBeNull();
  });

  it('reads the latest record', async () => {
    await store.writeRecord(SAMPLE_PASSCODE_RECORD);

    await store.writeRecord(NEW_RECORD);

    expect(await store.readRecord()).toEqual(NEW_RECORD);
  });

  it('writes for this device only, without sync or access control', async () => {
    await store.writeRecord(SAMPLE_PASSCODE_RECORD);

    expect(setGenericPassword).toHaveBeenLastCalledWith(
      'passcode',
      expect.any(String),
      {
        service: 'app.morrow.passcode',
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      },
    );
  });

  it.each(['app.morrow.passcode', 'app.morrow.passcode.previous'])(
    'keeps the record when writes to %s fail repeatedly',
    async service => {
      await store.writeRecord(SAMPLE_PASSCODE_RECORD);
      mockFailingService = service;

      await expect(store.writeRecord(NEW_RECORD)).rejects.toThrow('SecItemAdd');
      await expect(store.writeRecord(NEW_RECORD)).rejects.toThrow('SecItemAdd');

      expect(await store.readRecord()).toEqual(SAMPLE_PASSCODE_RECORD);
    },
  );

  it('rejects when the library reports a failed write as false', async () => {
    jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

    await expect(store.writeRecord(NEW_RECORD)).rejects.toThrow(
      'returned false',
    );
  });

  it('rejects when the Keychain cannot be read', async () => {
    jest
      .mocked(getGenericPassword)
      .mockRejectedValueOnce(new Error('I/O error'));

    await expect(store.readRecord()).rejects.toThrow('I/O error');
  });

  it('leaves no item after a clear', async () => {
    await store.writeRecord(SAMPLE_PASSCODE_RECORD);
    await store.writeRecord(NEW_RECORD);

    await store.clearRecord();

    expect(mockItems.size).toBe(0);
  });
});
