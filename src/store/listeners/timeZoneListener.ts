import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { LifecycleState } from '../../services/AppLifecycle';
import { draftSaved } from '../slices/drafts';
import { saveChange } from '../thunks/storage';
import type { StartListener } from '../types';

const POLL_INTERVAL_MS = MINUTE_MS;
/** Longer than a form's draft debounce. */
const DRAFT_SETTLE_MS = SECOND_MS;

/**
 * Hermes keeps the time zone that it started in, so night dates and reminders would be wrong after
 * travel. This restarts the runtime after a change, but only once all typed text is in storage.
 */
export const startTimeZoneListener: StartListener = ({
  dispatch,
  getState,
  services: { deviceControls, lifecycle },
}) => {
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let settleTimer: ReturnType<typeof setTimeout> | undefined;

  function isRestartDue(): boolean {
    const { profile, runtimeRestart } = getState();
    // Onboarding's answers have no draft, so they would not survive a restart.
    return (
      profile !== null &&
      runtimeRestart.blockerCount === 0 &&
      deviceControls.hasTimeZoneChanged()
    );
  }

  async function flushAndRestart(): Promise<void> {
    // A draft whose write failed stays in the store with no write pending; saving a copy retries it.
    const draftActions = Object.entries(getState().drafts).map(
      ([draftKey, draft]) => draftSaved({ draftKey, draft: { ...draft } }),
    );
    if (await dispatch(saveChange(draftActions, { isSilent: true }))) {
      deviceControls.restartRuntime();
    }
  }

  function pollTimeZone(): void {
    if (!isRestartDue() || deviceControls.isEditingText()) {
      return;
    }
    settleTimer = setTimeout(() => {
      if (!deviceControls.isEditingText()) {
        flushAndRestart();
      }
    }, DRAFT_SETTLE_MS);
  }

  function stopPolling(): void {
    clearInterval(pollTimer);
    clearTimeout(settleTimer);
  }

  function handleLifecycleState(state: LifecycleState): void {
    stopPolling();
    if (state !== 'active') {
      return;
    }
    pollTimer = setInterval(pollTimeZone, POLL_INTERVAL_MS);
    // Forms dispatched their drafts when the app left the foreground.
    if (isRestartDue()) {
      flushAndRestart();
    }
  }

  const unsubscribeLifecycle = lifecycle.subscribe(handleLifecycleState);
  handleLifecycleState(lifecycle.getState());

  return () => {
    stopPolling();
    unsubscribeLifecycle();
  };
};
