import type {
  PasscodeRecord,
  PasscodeStore,
} from '../../src/services/PasscodeStore';

export interface FakePasscodeStore extends PasscodeStore {
  record: PasscodeRecord | null;
  isFailing: boolean;
}

export function createFakePasscodeStore(): FakePasscodeStore {
  function assertAvailable(): void {
    if (store.isFailing) {
      throw new Error('The passcode store is set to fail');
    }
  }

  async function setRecord(record: PasscodeRecord | null): Promise<void> {
    assertAvailable();
    store.record = record;
  }

  const store: FakePasscodeStore = {
    record: null,
    isFailing: false,
    async readRecord() {
      assertAvailable();
      return store.record;
    },
    writeRecord: setRecord,
    clearRecord: () => setRecord(null),
  };
  return store;
}
