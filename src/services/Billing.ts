import type { Entitlement } from '../domain/records';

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

/** The app store's billing. Each method rejects when the store is unreachable. */
export interface Billing {
  getOffer(): Promise<Offer>;
  buy(): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}
