import type { Entitlement } from '../domain/records';
import { SECOND_MS } from '../domain/time';

/** The limit on a query to the store. It never applies to the store's own purchase or sign-in sheet. */
export const STORE_TIMEOUT_MS = 15 * SECOND_MS;

export interface BillingPeriod {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface Offer {
  /** The price as the store formats it, such as "$4.99". */
  price: string;
  period: BillingPeriod;
  /** The free trial, or null if the user is not eligible for one. */
  trialPeriod: BillingPeriod | null;
}

export type PurchaseResult =
  | { outcome: 'success'; entitlement: Entitlement }
  | { outcome: 'cancelled' | 'pending' | 'refused' };

/** The app store's billing. Each promise rejects when the store is unreachable. */
export interface Billing {
  storeName: 'App Store' | 'Google Play';
  /** The store's page for changing or cancelling the subscription. */
  subscriptionPageUrl: string;
  getOffer(): Promise<Offer>;
  buy(): Promise<PurchaseResult>;
  /** Resolves to null if the user cancels the store's sign-in prompt. */
  restore(): Promise<Entitlement | null>;
  currentEntitlement(): Promise<Entitlement>;
  /** Reports changes made outside `buy`, such as an approval or a refund. Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
}
