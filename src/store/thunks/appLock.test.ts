import {
  SAMPLE_PASSCODE,
  SAMPLE_PASSCODE_RECORD,
} from '../../../dev/sampleData/appLock';
import { createLockedServices, WRONG_PASSCODE } from '../../../test/appLock';
import { launchStore } from '../../../test/createTestServices';
import { savePasscode, verifyPasscode } from './appLock';

describe('verifyPasscode', () => {
  it('refuses the correct passcode during a delay', async () => {
    const services = createLockedServices();
    const attempts = { failedAttemptCount: 5, lastFailedAt: Date.now() };
    services.passcodeStore.record = { passcode: SAMPLE_PASSCODE, ...attempts };
    const store = await launchStore(services);

    const result = await store.dispatch(verifyPasscode(SAMPLE_PASSCODE));

    expect(result).toEqual({ kind: 'stored', attempts });
  });

  it('accepts the correct passcode when only the reset of the count fails', async () => {
    const services = createLockedServices();
    jest
      .spyOn(services.passcodeStore, 'writeRecord')
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error('Disk full'));
    const store = await launchStore(services);

    const result = await store.dispatch(verifyPasscode(SAMPLE_PASSCODE));

    expect(result).toEqual({ kind: 'correct' });
  });

  it.each([SAMPLE_PASSCODE, WRONG_PASSCODE])(
    'gives no verdict on %s when the attempt cannot be counted',
    async passcode => {
      const services = createLockedServices();
      jest
        .spyOn(services.passcodeStore, 'writeRecord')
        .mockRejectedValue(new Error('Disk full'));
      const store = await launchStore(services);

      const result = await store.dispatch(verifyPasscode(passcode));

      expect(result).toEqual({ kind: 'unavailable' });
    },
  );
});

describe('savePasscode', () => {
  it('keeps the stored passcode after a failed read', async () => {
    const services = createLockedServices();
    services.storage.isReadFailing = true;
    const store = await launchStore(services);

    const isSaved = await store.dispatch(savePasscode('975310'));

    expect(isSaved).toBe(false);
    expect(services.passcodeStore.record).toEqual(SAMPLE_PASSCODE_RECORD);
  });
});
