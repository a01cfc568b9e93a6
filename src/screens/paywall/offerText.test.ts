import type { BillingPeriod } from '../../services/Billing';
import { formatBilledPrice } from './offerText';

describe('formatBilledPrice', () => {
  it.each<[BillingPeriod, string]>([
    [{ count: 1, unit: 'year' }, '12,99 € a year'],
    [{ count: 3, unit: 'month' }, '12,99 € every 3 months'],
  ])('names the period %o', (period, expectedText) => {
    expect(
      formatBilledPrice({ price: '12,99 €', period, trialPeriod: null }),
    ).toBe(expectedText);
  });
});
