import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type StorePricingPhase = {
  /** The price as the store formats it. */
  price: string;
  isFree: boolean;
  /** An ISO 8601 duration, such as "P1M". */
  period: string;
  /** How often `period` repeats; 0 for the phase that renews without end. */
  cycleCount: number;
};

export type StoreOffer = {
  id: string;
  /** In billing order. The last phase is the renewing price. */
  phases: StorePricingPhase[];
};

export type StorePurchase = {
  token: string;
  isPending: boolean;
  isAcknowledged: boolean;
  /** Epoch milliseconds. Google Play reports neither date. */
  expirationTime?: number;
  gracePeriodExpirationTime?: number;
};

export type StorePurchaseResult = {
  status: 'completed' | 'pending' | 'cancelled' | 'alreadyOwned' | 'refused';
  /** Empty unless `status` is `completed`. */
  purchases: StorePurchase[];
};

/** StoreKit 2 and Play Billing in one shape. A promise rejects when the store is unreachable. */
export interface Spec extends TurboModule {
  /** Whether the phone has a network connection. */
  isOnline(): Promise<boolean>;
  /** Returns the offers for which the user is eligible. */
  getOffers(productId: string): Promise<StoreOffer[]>;
  /** Returns the current purchases, possibly from the store's cache. */
  getPurchases(productId: string): Promise<StorePurchase[]>;
  /** Shows the store's purchase sheet. */
  purchaseOffer(
    productId: string,
    offerId: string,
  ): Promise<StorePurchaseResult>;
  acknowledgePurchase(token: string): Promise<void>;
  /** Refreshes the store's cache. Resolves to false if the user cancels the sign-in prompt. */
  syncPurchases(): Promise<boolean>;
  /** Fires when a purchase changes outside `purchaseOffer`. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
