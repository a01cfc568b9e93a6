import type {
  StoreOffer,
  StorePricingPhase,
} from '../../specs/NativeStoreBilling';
import { describeOffer, parsePeriod, selectOffer } from './storeOffers';

const regularPhase: StorePricingPhase = {
  price: '4,99 €',
  isFree: false,
  period: 'P1M',
  cycleCount: 0,
};
const freePhase = { price: 'Free', isFree: true, period: 'P1W', cycleCount: 1 };
const discountPhase = { ...regularPhase, price: '0,99 €', cycleCount: 2 };

const regularOffer: StoreOffer = { id: 'regular', phases: [regularPhase] };
const trialOffer = { id: 'trial', phases: [freePhase, regularPhase] };
const discountOffer = { id: 'discount', phases: [discountPhase, regularPhase] };

describe('parsePeriod', () => {
  it.each([
    ['P3D', 3, 'day'],
    ['P1W', 1, 'week'],
    ['P4W2D', 30, 'day'],
    ['P6M', 6, 'month'],
    ['P1Y', 1, 'year'],
  ])('parses %s', (duration, count, unit) => {
    expect(parsePeriod(duration)).toEqual({ count, unit });
  });

  it.each(['', 'P', 'P7', 'PT5M', 'P1M2D'])('rejects "%s"', duration => {
    expect(() => parsePeriod(duration)).toThrow(`duration "${duration}"`);
  });
});

describe('selectOffer', () => {
  it('prefers the free trial', () => {
    expect(selectOffer([regularOffer, trialOffer])).toBe(trialOffer);
  });

  it('prefers the regular price to a paid discount', () => {
    expect(selectOffer([discountOffer, regularOffer])).toBe(regularOffer);
  });

  it('selects a paid discount when it is the only offer', () => {
    expect(selectOffer([discountOffer])).toBe(discountOffer);
  });
});

describe('describeOffer', () => {
  it('gives the renewing price and the trial length', () => {
    expect(describeOffer(trialOffer)).toEqual({
      price: '4,99 €',
      period: { count: 1, unit: 'month' },
      trialPeriod: { count: 1, unit: 'week' },
    });
  });

  it('multiplies the trial period by its cycle count', () => {
    const phases = [{ ...freePhase, cycleCount: 2 }, regularPhase];

    expect(describeOffer({ id: 'trial', phases }).trialPeriod).toEqual({
      count: 2,
      unit: 'week',
    });
  });

  it('does not describe a paid discount as a trial', () => {
    expect(describeOffer(discountOffer)).toMatchObject({
      price: '4,99 €',
      trialPeriod: null,
    });
  });
});
