import type { StorePurchase } from '../../specs/NativeStoreBilling';
import type { BillingPeriod, Offer } from '../services/Billing';
import { createEntitlement } from './storeEntitlement';

const now = new Date('2027-01-10T20:00:00Z');
const purchase: StorePurchase = {
  token: 'token',
  isPending: false,
  isAcknowledged: true,
};
const offer: Offer = {
  price: '$4.99',
  period: { count: 1, unit: 'month' },
  trialPeriod: { count: 7, unit: 'day' },
};

describe('createEntitlement', () => {
  it('grants nothing without a purchase', () => {
    expect(createEntitlement([], offer, now)).toEqual({
      isPro: false,
      trialUsed: false,
      expiresAt: null,
      lastVerifiedAt: now.toISOString(),
    });
  });

  it('grants nothing for a pending purchase', () => {
    const purchases = [{ ...purchase, isPending: true }];

    expect(createEntitlement(purchases, offer, now).isPro).toBe(false);
  });

  it('marks the trial as used when the store no longer offers it', () => {
    const regularOffer = { ...offer, trialPeriod: null };

    expect(createEntitlement([], regularOffer, now).trialUsed).toBe(true);
  });

  it("uses the store's expiration date", () => {
    const expiresAt = '2027-01-17T08:00:00.000Z';
    const purchases = [{ ...purchase, expirationTime: Date.parse(expiresAt) }];

    expect(createEntitlement(purchases, offer, now)).toMatchObject({
      isPro: true,
      expiresAt,
    });
  });

  it('uses the end of the billing grace period when that is later', () => {
    const purchaseInGracePeriod = {
      ...purchase,
      expirationTime: Date.parse('2027-01-05T00:00:00Z'),
      gracePeriodExpirationTime: Date.parse('2027-01-21T00:00:00Z'),
    };

    expect(
      createEntitlement([purchaseInGracePeriod], offer, now).expiresAt,
    ).toBe('2027-01-21T00:00:00.000Z');
  });

  it.each<[BillingPeriod['unit'], string]>([
    ['week', '2027-01-17T20:00:00.000Z'],
    ['month', '2027-02-09T20:00:00.000Z'],
    ['year', '2027-02-09T20:00:00.000Z'],
  ])(
    'estimates a missing expiration date from a period of one %s, up to 30 days',
    (unit, expectedExpiresAt) => {
      const period = { count: 1, unit };

      expect(
        createEntitlement([purchase], { ...offer, period }, now).expiresAt,
      ).toBe(expectedExpiresAt);
    },
  );

  it('keeps a subscriber Pro when the product is no longer for sale', () => {
    expect(createEntitlement([purchase], undefined, now)).toMatchObject({
      isPro: true,
      expiresAt: '2027-02-09T20:00:00.000Z',
    });
  });
});
