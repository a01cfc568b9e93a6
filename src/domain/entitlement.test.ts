import {
  getSubscriptionStatus,
  hasProAccess,
  isAccessChanged,
} from './entitlement';
import type { Entitlement } from './records';

const unverified: Entitlement = {
  isPro: false,
  trialUsed: false,
  expiresAt: null,
  lastVerifiedAt: null,
};
const free: Entitlement = {
  ...unverified,
  trialUsed: true,
  lastVerifiedAt: '2027-01-10T20:00:00.000Z',
};
const pro: Entitlement = {
  ...free,
  isPro: true,
  expiresAt: '2027-02-01T12:00:00.000Z',
};

describe('hasProAccess', () => {
  it.each([
    ['2027-01-20T00:00:00.000Z', true],
    ['2027-02-04T12:00:00.000Z', true],
    ['2027-02-04T12:00:00.001Z', false],
  ])('lasts until expiresAt plus 3 days: at %s it is %s', (now, expected) => {
    expect(hasProAccess(pro, new Date(now))).toBe(expected);
  });

  it('is false once the store reports no Pro, whatever expiresAt is', () => {
    expect(hasProAccess({ ...pro, isPro: false }, new Date())).toBe(false);
  });

  it('is false without expiresAt', () => {
    expect(hasProAccess({ ...pro, expiresAt: null }, new Date())).toBe(false);
  });
});

describe('isAccessChanged', () => {
  it('ignores trialUsed and lastVerifiedAt', () => {
    expect(isAccessChanged(unverified, free)).toBe(false);
  });

  it('is true when Pro starts', () => {
    expect(isAccessChanged(free, pro)).toBe(true);
  });

  it('is true when Pro ends', () => {
    expect(isAccessChanged(pro, free)).toBe(true);
  });

  it.each([
    ['2027-02-02T11:59:59.000Z', false],
    ['2027-02-02T12:00:00.000Z', true],
    ['2027-01-31T12:00:00.000Z', true],
  ])(
    'requires expiresAt to move by a day: for %s it is %s',
    (expiresAt, expected) => {
      expect(isAccessChanged(pro, { ...pro, expiresAt })).toBe(expected);
    },
  );
});

describe('getSubscriptionStatus', () => {
  it.each([
    ['free', unverified, '2027-01-20'],
    ['active', pro, '2027-01-20'],
    ['unconfirmed', pro, '2027-02-05'],
    ['ended', free, '2027-01-20'],
  ])('returns %s', (expectedStatus, entitlement, now) => {
    expect(getSubscriptionStatus(entitlement, new Date(now))).toBe(
      expectedStatus,
    );
  });
});
