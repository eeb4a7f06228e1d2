import { findCreationRefusal, getProStatus } from './entitlement';
import { createLibrary } from '../../../dev/samples/libraries';
import { createSampleSlips } from '../../../dev/samples/slips';

const lifetime = {
  isPro: true,
  productId: 'pro_lifetime',
  expiresAt: null,
  lastVerifiedAt: '2027-01-01T00:00:00.000Z',
};

describe('getProStatus', () => {
  it.each([
    ['2027-01-02T23:59:59.999Z', 'pro'],
    ['2027-01-03T00:00:00.000Z', 'free'],
  ])('treats a subscription that expires on 3 January at %s as %s', (now, expectedStatus) => {
    const subscription = { ...lifetime, productId: 'pro_monthly', expiresAt: '2027-01-03T00:00:00.000Z' };

    expect(getProStatus(subscription, new Date(now))).toBe(expectedStatus);
  });

  it.each([
    ['2027-01-08T00:00:00.000Z', 'pro'],
    ['2027-01-08T00:00:00.001Z', 'unverified'],
  ])('treats a purchase last verified on 1 January at %s as %s', (now, expectedStatus) => {
    expect(getProStatus(lifetime, new Date(now))).toBe(expectedStatus);
  });

  it('never expires the one-time purchase', () => {
    expect(
      getProStatus({ ...lifetime, lastVerifiedAt: '2099-01-01T00:00:00.000Z' }, new Date('2099-01-02')),
    ).toBe('pro');
  });
});

describe('findCreationRefusal', () => {
  it.each([
    [19, 'free', null],
    [20, 'free', 'freeLimit'],
    [20, 'unverified', 'freeLimit'],
    [19_999, 'pro', null],
    [20_000, 'pro', 'storageLimit'],
  ])('returns for %d slips and status %s the refusal %s', (slipCount, proStatus, expectedRefusal) => {
    expect(findCreationRefusal(createLibrary({ slips: createSampleSlips(slipCount) }).index, proStatus)).toBe(
      expectedRefusal,
    );
  });
});
