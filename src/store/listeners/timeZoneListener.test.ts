import { createState } from '../../../dev/sampleData/builders';
import {
  createTestServices,
  launchStore,
  type TestServices,
} from '../../../test/createTestServices';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { AppStore } from '../createAppStore';
import { saveDraft } from '../thunks/drafts';

const DRAFT_KEY = 'journal/new';
const DRAFT_VALUES = { body: 'Landed in New York' };

let services: TestServices;
let store: AppStore;

async function leaveAndReturn(): Promise<void> {
  services.lifecycle.setState('background');
  services.lifecycle.setState('active');
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  services = createTestServices(createState());
  store = await launchStore(services);
});

describe('while the time zone is unchanged', () => {
  it('does not restart', async () => {
    await leaveAndReturn();
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(services.deviceControls.restartCount).toBe(0);
  });
});

describe('after the time zone changed', () => {
  beforeEach(() => {
    services.deviceControls.isTimeZoneChanged = true;
  });

  it('restarts on return to the foreground', async () => {
    await leaveAndReturn();

    expect(services.deviceControls.restartCount).toBe(1);
  });

  it('restarts while the app stays in the foreground', async () => {
    await jest.advanceTimersByTimeAsync(MINUTE_MS + SECOND_MS);

    expect(services.deviceControls.restartCount).toBe(1);
  });

  it('does not restart in the background', async () => {
    services.lifecycle.setState('background');

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(services.deviceControls.restartCount).toBe(0);
  });

  it('does not restart while a text field has the focus', async () => {
    services.deviceControls.isTextFieldFocused = true;

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(services.deviceControls.restartCount).toBe(0);
  });

  it('does not restart when a text field gains the focus after the poll', async () => {
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    services.deviceControls.isTextFieldFocused = true;

    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(services.deviceControls.restartCount).toBe(0);
  });

  it('restarts only after a slow write has ended', async () => {
    const { setMany } = services.storage;
    services.storage.setMany = async entries => {
      await new Promise(resolve => setTimeout(resolve, 5 * SECOND_MS));
      return setMany(entries);
    };
    store.dispatch(saveDraft(DRAFT_KEY, DRAFT_VALUES));

    await leaveAndReturn();
    expect(services.deviceControls.restartCount).toBe(0);
    await jest.advanceTimersByTimeAsync(15 * SECOND_MS);

    expect(services.deviceControls.restartCount).toBe(1);
    expect((await services.readStoredState()).drafts[DRAFT_KEY].values).toEqual(
      DRAFT_VALUES,
    );
  });

  it('does not restart when the pending write fails', async () => {
    services.storage.isWriteFailing = true;
    store.dispatch(saveDraft(DRAFT_KEY, DRAFT_VALUES));

    await leaveAndReturn();

    expect(services.deviceControls.restartCount).toBe(0);
  });

  it('does not restart while a draft whose write failed earlier cannot be written', async () => {
    services.storage.isWriteFailing = true;
    await store.dispatch(saveDraft(DRAFT_KEY, DRAFT_VALUES));

    await leaveAndReturn();

    expect(services.deviceControls.restartCount).toBe(0);
  });

  it('writes a draft whose write failed earlier before it restarts', async () => {
    services.storage.isWriteFailing = true;
    await store.dispatch(saveDraft(DRAFT_KEY, DRAFT_VALUES));
    services.storage.isWriteFailing = false;

    await leaveAndReturn();

    expect(services.deviceControls.restartCount).toBe(1);
    expect((await services.readStoredState()).drafts[DRAFT_KEY].values).toEqual(
      DRAFT_VALUES,
    );
  });

  it('does not restart during onboarding', async () => {
    services = createTestServices();
    await launchStore(services);
    services.deviceControls.isTimeZoneChanged = true;

    await leaveAndReturn();

    expect(services.deviceControls.restartCount).toBe(0);
  });

  it('does not restart after the listeners have stopped', async () => {
    store.stopListeners();

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    await leaveAndReturn();

    expect(services.deviceControls.restartCount).toBe(0);
  });
});
