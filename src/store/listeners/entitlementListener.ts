import { isAnyOf } from '@reduxjs/toolkit';
import { STORE_TIMEOUT_MS } from '../../services/Billing';
import { applyTimeout } from '../../utils/applyTimeout';
import { dataDeleted, onboardingCompleted } from '../events';
import {
  entitlementCheckRequested,
  entitlementCheckSuperseded,
} from '../slices/entitlement';
import { saveEntitlement } from '../thunks/billing';
import type { StartListener } from '../types';

// The check after onboarding returns Pro to a subscriber who has deleted all data.
const startsCheck = isAnyOf(entitlementCheckRequested, onboardingCompleted);

/** Checks the entitlement at launch, on foreground and when the store reports a change. */
export const startEntitlementListener: StartListener = ({
  dispatch,
  services: { billing, lifecycle },
  startListening,
}) => {
  const stopListening = startListening({
    matcher: isAnyOf(startsCheck, entitlementCheckSuperseded, dataDeleted),
    async effect(action, listenerApi) {
      // Each of these actions makes the answer to an earlier check obsolete.
      listenerApi.cancelActiveListeners();
      if (!startsCheck(action)) {
        return;
      }
      // An error or a timeout keeps the stored entitlement.
      const answer = await applyTimeout(
        billing.currentEntitlement(),
        STORE_TIMEOUT_MS,
      ).catch(() => null);
      if (answer !== null && !listenerApi.signal.aborted) {
        await dispatch(saveEntitlement(answer));
      }
    },
  });

  function requestCheck(): void {
    dispatch(entitlementCheckRequested());
  }

  let previousState = lifecycle.getState();
  const unsubscribeLifecycle = lifecycle.subscribe(state => {
    // iOS returns from `inactive` when the purchase sheet closes, possibly before StoreKit lists the purchase.
    if (state === 'active' && previousState !== 'inactive') {
      requestCheck();
    }
    previousState = state;
  });
  const unsubscribeBilling = billing.subscribeToChanges(requestCheck);
  requestCheck();

  return () => {
    stopListening({ cancelActive: true });
    unsubscribeLifecycle();
    unsubscribeBilling();
  };
};
