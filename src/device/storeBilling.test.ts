import { Platform } from 'react-native';
import NativeStoreBilling, {
  type StorePurchase,
} from '../../specs/NativeStoreBilling';
import { HOUR_MS } from '../domain/time';
import { STORE_TIMEOUT_MS, type Billing } from '../services/Billing';
import { createStoreBilling } from './storeBilling';

jest.mock('../../specs/NativeStoreBilling', () => ({
  isOnline: jest.fn(),
  getOffers: jest.fn(),
  getPurchases: jest.fn(),
  purchaseOffer: jest.fn(),
  acknowledgePurchase: jest.fn(),
  syncPurchases: jest.fn(),
  onPurchasesChanged: jest.fn(),
}));

const nativeModule = jest.mocked(NativeStoreBilling);
const clock = { now: () => new Date() };
const networkError = new Error('responseCode 12');

const regularPhase = {
  price: '$4.99',
  isFree: false,
  period: 'P1M',
  cycleCount: 0,
};
const freePhase = { price: 'Free', isFree: true, period: 'P7D', cycleCount: 1 };
const regularOffer = { id: 'monthly:', phases: [regularPhase] };
const trialOffer = { id: 'monthly:trial', phases: [freePhase, regularPhase] };
const newPurchase: StorePurchase = {
  token: 'token',
  isPending: false,
  isAcknowledged: false,
};
const pendingPurchase = { ...newPurchase, isPending: true };

let billing: Billing;

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.isOnline.mockResolvedValue(true);
  nativeModule.getOffers.mockResolvedValue([regularOffer, trialOffer]);
  nativeModule.getPurchases.mockResolvedValue([]);
  nativeModule.purchaseOffer.mockResolvedValue({
    status: 'completed',
    purchases: [newPurchase],
  });
  nativeModule.acknowledgePurchase.mockResolvedValue();
  nativeModule.syncPurchases.mockResolvedValue(true);
  billing = createStoreBilling(clock);
});

describe('getOffer', () => {
  it('includes the trial for an eligible user', async () => {
    expect((await billing.getOffer()).trialPeriod).toEqual({
      count: 7,
      unit: 'day',
    });
  });

  it('rejects when the store does not list the product', async () => {
    nativeModule.getOffers.mockResolvedValue([]);

    await expect(billing.getOffer()).rejects.toThrow('no offer');
  });
});

describe('buy', () => {
  it('sells the offer that was shown', async () => {
    await billing.getOffer();
    nativeModule.getOffers.mockResolvedValue([regularOffer]);

    await billing.buy();

    expect(nativeModule.purchaseOffer).toHaveBeenCalledWith(
      'morrow_pro_monthly',
      trialOffer.id,
    );
  });

  it('acknowledges a completed purchase', async () => {
    await billing.buy();

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  it('grants Pro even if the connection drops right after payment', async () => {
    await billing.getOffer();
    nativeModule.isOnline.mockResolvedValue(false);
    nativeModule.getOffers.mockRejectedValue(networkError);
    nativeModule.acknowledgePurchase.mockRejectedValue(networkError);

    expect(await billing.buy()).toMatchObject({
      outcome: 'success',
      entitlement: { isPro: true },
    });
  });

  it('neither grants nor acknowledges an unpaid purchase', async () => {
    nativeModule.purchaseOffer.mockResolvedValue({
      status: 'completed',
      purchases: [pendingPurchase],
    });

    expect(await billing.buy()).toEqual({ outcome: 'pending' });
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it.each(['cancelled', 'pending', 'refused'] as const)(
    'reports the status %s as the outcome',
    async status => {
      nativeModule.purchaseOffer.mockResolvedValue({ status, purchases: [] });

      expect(await billing.buy()).toEqual({ outcome: status });
    },
  );

  it.each([
    ['success', [newPurchase]],
    ['pending', [pendingPurchase]],
    ['refused', []],
  ])(
    'derives the outcome %s from the purchases when the product is already owned',
    async (outcome, purchases) => {
      nativeModule.purchaseOffer.mockResolvedValue({
        status: 'alreadyOwned',
        purchases: [],
      });
      nativeModule.getPurchases.mockResolvedValue(purchases);

      expect((await billing.buy()).outcome).toBe(outcome);
    },
  );

  it('applies no timeout to the purchase sheet', async () => {
    nativeModule.purchaseOffer.mockImplementation(async () => {
      await new Promise(resolve => setTimeout(resolve, HOUR_MS));
      return { status: 'completed', purchases: [newPurchase] };
    });

    const result = billing.buy();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect((await result).outcome).toBe('success');
  });
});

describe('currentEntitlement', () => {
  it('reports no Pro for an empty reply while online', async () => {
    expect((await billing.currentEntitlement()).isPro).toBe(false);
  });

  it('rejects a cached reply while offline', async () => {
    nativeModule.isOnline.mockResolvedValue(false);

    await expect(billing.currentEntitlement()).rejects.toThrow('offline');
  });

  it('rejects a cached reply when the network does not reach the store', async () => {
    nativeModule.getOffers.mockRejectedValue(networkError);

    await expect(billing.currentEntitlement()).rejects.toBe(networkError);
  });

  it('retries a failed acknowledgement on the next query', async () => {
    nativeModule.getPurchases.mockResolvedValue([newPurchase]);
    nativeModule.acknowledgePurchase.mockRejectedValueOnce(networkError);
    await billing.currentEntitlement();

    await billing.currentEntitlement();

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  it('does not acknowledge a purchase twice', async () => {
    nativeModule.getPurchases.mockResolvedValue([
      { ...newPurchase, isAcknowledged: true },
    ]);

    await billing.currentEntitlement();

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('never opens the sign-in prompt', async () => {
    await billing.currentEntitlement();

    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('reads the purchases after the sync', async () => {
    nativeModule.syncPurchases.mockImplementation(async () => {
      nativeModule.getPurchases.mockResolvedValue([newPurchase]);
      return true;
    });

    expect(await billing.restore()).toMatchObject({ isPro: true });
  });

  it('resolves to null when the sign-in prompt is cancelled', async () => {
    nativeModule.syncPurchases.mockResolvedValue(false);

    expect(await billing.restore()).toBeNull();
  });

  it('rejects when the query after the sync times out', async () => {
    nativeModule.getPurchases.mockReturnValue(new Promise(() => undefined));

    const result = billing.restore().catch(String);
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(await result).toContain('timeoutMs');
  });
});

describe('subscriptionPageUrl', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['ios', 'https://apps.apple.com/account/subscriptions'],
    [
      'android',
      'https://play.google.com/store/account/subscriptions?sku=morrow_pro_monthly&package=app.morrow',
    ],
  ] as const)("is the store's own page on %s", (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(createStoreBilling(clock).subscriptionPageUrl).toBe(expectedUrl);
  });
});
