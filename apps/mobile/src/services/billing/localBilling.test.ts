import { createLocalBilling } from './localBilling';

const NOW = new Date('2027-01-06T09:00:00Z');
const TRIAL = { status: 'trial', productId: 'annual', expiresAt: '2027-01-13T09:00:00.000Z' };

const billing = ({ stored, mode = 'normal', now = NOW, tag = 'en-US' } = {}) =>
  createLocalBilling({
    stored: () => stored,
    mode: () => mode,
    now: () => now,
    locale: () => ({ languageTag: tag, regionCode: tag.split('-')[1] ?? null }),
    openManage: async () => false,
  });

test.each([
  ['en-US', '$79.99', '$9.99'],
  ['en-GB', '£69.99', '£8.99'],
  ['de-DE', '79,99\u00a0€', '9,99\u00a0€'],
  ['en', '$79.99', '$9.99'],
])('offers are priced for %s', async (tag, year, month) => {
  const offers = await billing({ tag }).getOffers();
  expect(offers.map((offer) => offer.price)).toEqual([year, month]);
  expect(offers[0].trialNotice).toContain(`7 days free, then ${year} a year`);
});

test('the first purchase starts a seven-day trial', async () => {
  expect(await billing().purchase('annual')).toEqual(TRIAL);
});

test('the trial ends at its time, and is not given twice', async () => {
  const later = billing({ stored: TRIAL, now: new Date(TRIAL.expiresAt) });
  expect(await later.getEntitlement()).toMatchObject({ status: 'expired' });
  expect((await later.getOffers()).map((offer) => offer.trialNotice)).toEqual([null, null]);
  expect(await later.purchase('monthly')).toEqual({
    status: 'active',
    productId: 'monthly',
    expiresAt: '2027-02-13T09:00:00.000Z',
  });
});

test('restore gives what was bought, or nothing', async () => {
  expect(await billing({ stored: TRIAL }).restore()).toEqual(TRIAL);
  expect(await billing().restore()).toBeNull();
});

test('the switches expire, cancel and fail', async () => {
  const expired = await billing({ stored: TRIAL, mode: 'expired' }).getEntitlement();
  expect(expired.status).toBe('expired');
  await expect(billing({ mode: 'cancelled' }).purchase('annual')).rejects.toMatchObject({
    kind: 'cancelled',
  });
  await expect(billing({ mode: 'failing' }).getOffers()).rejects.toMatchObject({
    kind: 'unreachable',
  });
});
