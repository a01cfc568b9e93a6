import { createState } from '../../dev/sampleData/builders';
import type { TestServices } from '../createTestServices';
import { advanceTime, press, renderApp, setLifecycleState } from '../renderApp';

async function changeTimeZoneDuringUrge(): Promise<TestServices> {
  const services = await renderApp(createState());
  await press('I want to reach out');
  await setLifecycleState(services, 'background');
  services.deviceControls.isTimeZoneChanged = true;
  await setLifecycleState(services, 'active');
  return services;
}

describe('a time zone change during an urge', () => {
  it('does not restart the runtime while the urge is open', async () => {
    const services = await changeTimeZoneDuringUrge();

    await advanceTime(65_000);

    expect(services.deviceControls.restartCount).toBe(0);
  });

  it('restarts the runtime after the urge is closed', async () => {
    const services = await changeTimeZoneDuringUrge();

    await press('Close');
    await advanceTime(65_000);

    expect(services.deviceControls.restartCount).toBe(1);
  });
});
