import { createState } from '../../../dev/sampleData/builders';
import {
  createTestServices,
  launchStore,
} from '../../../test/createTestServices';
import { requestNotificationPermission } from './notifications';

async function launchWithoutPermission() {
  const services = createTestServices(createState());
  services.notifier.permissionState = 'undetermined';
  return { notifier: services.notifier, store: await launchStore(services) };
}

describe('requestNotificationPermission', () => {
  it.each(['granted', 'denied'] as const)(
    'stores the answer "%s"',
    async answer => {
      const { notifier, store } = await launchWithoutPermission();
      notifier.promptAnswer = answer;

      await store.dispatch(requestNotificationPermission());

      expect(store.getState().notifications.permission).toBe(answer);
    },
  );

  it('keeps the permission when the request rejects', async () => {
    const { notifier, store } = await launchWithoutPermission();
    jest.spyOn(notifier, 'requestPermission').mockRejectedValue(new Error());

    await store.dispatch(requestNotificationPermission());

    expect(store.getState().notifications.permission).toBe('undetermined');
  });
});
