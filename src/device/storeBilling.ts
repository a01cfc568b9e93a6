import { Platform } from 'react-native';
import NativeStoreBilling, {
  type StoreOffer,
  type StorePurchase,
} from '../../specs/NativeStoreBilling';
import type { Entitlement } from '../domain/records';
import {
  STORE_TIMEOUT_MS,
  type Billing,
  type PurchaseResult,
} from '../services/Billing';
import type { Clock } from '../services/Clock';
import { applyTimeout } from '../utils/applyTimeout';
import { createEntitlement } from './storeEntitlement';
import { describeOffer, selectOffer } from './storeOffers';

/** The subscription's identifier in both stores. */
const PRODUCT_ID = 'morrow_pro_monthly';

const APP_STORE = {
  storeName: 'App Store',
  subscriptionPageUrl: 'https://apps.apple.com/account/subscriptions',
} as const;

const GOOGLE_PLAY = {
  storeName: 'Google Play',
  subscriptionPageUrl: `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=app.morrow`,
} as const;

/** Google Play refunds a purchase that stays unacknowledged for three days. Each query retries a failure. */
function acknowledgePurchases(purchases: StorePurchase[]): void {
  for (const { token, isPending, isAcknowledged } of purchases) {
    if (!isPending && !isAcknowledged) {
      NativeStoreBilling.acknowledgePurchase(token).catch(() => undefined);
    }
  }
}

async function fetchPurchases(): Promise<StorePurchase[]> {
  const purchases = await NativeStoreBilling.getPurchases(PRODUCT_ID);
  acknowledgePurchases(purchases);
  return purchases;
}

async function fetchOffer(): Promise<StoreOffer | undefined> {
  return selectOffer(await NativeStoreBilling.getOffers(PRODUCT_ID));
}

export function createStoreBilling(clock: Clock): Billing {
  // `buy` sells the offer that the paywall showed.
  let shownOffer: StoreOffer | undefined;

  async function loadOffer(): Promise<StoreOffer> {
    const offer = await fetchOffer();
    if (offer === undefined) {
      throw new Error(`The store has no offer for product "${PRODUCT_ID}"`);
    }
    shownOffer = offer;
    return offer;
  }

  /**
   * Offline, both stores answer from a cache that can be empty or miss a renewal, and report no
   * error. So an answer counts only if the phone is online and the store also serves the offer.
   */
  async function fetchEntitlement(): Promise<Entitlement> {
    const [isOnline, purchases, offer] = await Promise.all([
      NativeStoreBilling.isOnline(),
      fetchPurchases(),
      fetchOffer(),
    ]);
    if (!isOnline) {
      throw new Error('The entitlement cannot be verified while offline');
    }
    return createEntitlement(
      purchases,
      offer && describeOffer(offer),
      clock.now(),
    );
  }

  function getPurchaseResult(
    purchases: StorePurchase[],
    offer: StoreOffer,
  ): PurchaseResult {
    const entitlement = createEntitlement(
      purchases,
      describeOffer(offer),
      clock.now(),
    );
    if (entitlement.isPro) {
      return { outcome: 'success', entitlement };
    }
    return { outcome: purchases.length > 0 ? 'pending' : 'refused' };
  }

  async function buyOffer(): Promise<PurchaseResult> {
    const offer =
      shownOffer ?? (await applyTimeout(loadOffer(), STORE_TIMEOUT_MS));
    const { status, purchases } = await NativeStoreBilling.purchaseOffer(
      PRODUCT_ID,
      offer.id,
    );
    switch (status) {
      case 'completed':
        acknowledgePurchases(purchases);
        return getPurchaseResult(purchases, offer);
      case 'alreadyOwned':
        return getPurchaseResult(
          await applyTimeout(fetchPurchases(), STORE_TIMEOUT_MS),
          offer,
        );
      default:
        return { outcome: status };
    }
  }

  async function restorePurchases(): Promise<Entitlement | null> {
    const isSynced = await NativeStoreBilling.syncPurchases();
    return isSynced ? applyTimeout(fetchEntitlement(), STORE_TIMEOUT_MS) : null;
  }

  return {
    ...(Platform.OS === 'ios' ? APP_STORE : GOOGLE_PLAY),
    getOffer: async () => describeOffer(await loadOffer()),
    buy: buyOffer,
    restore: restorePurchases,
    currentEntitlement: fetchEntitlement,
    subscribeToChanges(listener) {
      const subscription = NativeStoreBilling.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}
