import { useEffect, useRef, useState } from 'react';
import { showToast } from '../../components/Toast';
import { useAppLock } from '../../hooks/useAppLock';
import { useServices } from '../../services/Services';
import { useAppDispatch } from '../../store/hooks';
import { entitlementCheckRequested } from '../../store/slices/entitlement';
import {
  buySubscription,
  restoreSubscription,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../../store/thunks/billing';
import type { AppThunk } from '../../store/types';

type BillingOutcome = PurchaseOutcome | RestoreOutcome;

/** The operation in progress, or the outcome of the latest one. */
export type BillingStatus = 'idle' | 'buying' | 'restoring' | BillingOutcome;

export interface BillingActions {
  status: BillingStatus;
  isBusy: boolean;
  buyPro(): Promise<void>;
  restorePro(): Promise<void>;
  openSubscriptionPage(): Promise<void>;
}

/** Runs one store operation at a time. `onUnlocked` runs when a purchase or a restore gives Pro. */
export function useBillingActions(onUnlocked?: () => void): BillingActions {
  const dispatch = useAppDispatch();
  const { billing, urlOpener } = useServices();
  const { runWithoutLocking } = useAppLock();
  const [status, setStatus] = useState<BillingStatus>('idle');
  const isRunningRef = useRef(false);

  // The check at launch may have failed, and a subscriber must not be offered a second purchase.
  useEffect(() => {
    dispatch(entitlementCheckRequested());
  }, [dispatch]);

  async function runOperation(
    busyStatus: 'buying' | 'restoring',
    operation: AppThunk<Promise<BillingOutcome>>,
  ): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStatus(busyStatus);
    const outcome = await runWithoutLocking(() => dispatch(operation));
    isRunningRef.current = false;
    setStatus(outcome);
    if (outcome === 'success' || outcome === 'restored') {
      showToast(
        outcome === 'success'
          ? 'Welcome to Morrow Pro'
          : 'Morrow Pro is restored',
      );
      onUnlocked?.();
    }
  }

  async function openSubscriptionPage(): Promise<void> {
    try {
      await urlOpener.openUrl(billing.subscriptionPageUrl);
    } catch {
      showToast(
        `We couldn't open that page. Look for Subscriptions in your ${billing.storeName} account.`,
        'error',
      );
    }
  }

  return {
    status,
    isBusy: status === 'buying' || status === 'restoring',
    buyPro: () => runOperation('buying', buySubscription()),
    restorePro: () => runOperation('restoring', restoreSubscription()),
    openSubscriptionPage,
  };
}
