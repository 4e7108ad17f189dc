import { addDays, planned, planRepricing, repricingDays, repricingSteps } from '@dairy/domain';
import sumBy from 'lodash/sumBy';
import { expect, test } from 'vitest';
import { QUEUE } from '@/src/offline/store/keys';
import { Phone } from './support/phone';
import { CARD, openScene, refusalCodes } from './support/scene';

/** Three days of 501 entries at ₹420, which a new card makes ₹430. No two of the days fit one part. */
async function openRepricing() {
  const { dairy, entry, suppliers } = await openScene(501);
  const days = [-3, -2, -1].map((ago) => addDays(dairy.today, ago));
  await dairy.create('/collections', ...days.flatMap((date) => suppliers.map((id) => entry(id, { date }))));
  const [{ id: oldCardId }] = await dairy.rows('rateCards');
  await dairy.create('/rate-cards', { ...CARD, baseRate: '41', effectiveFrom: days[0] });
  const phone = await Phone.of(dairy, dairy.owner);
  function reprice() {
    const plan = planRepricing(phone.rows('collections'), phone.rows('rateCards'));
    return phone.local.saveAll(repricingSteps(repricingDays(plan)).map((step) => planned('repriceCollections', step)));
  }
  async function expectRupees(...byDay: number[]) {
    expect(await phone.sync()).toBe(true);
    for (const rows of [await dairy.rows('collections'), phone.rows('collections')])
      expect(days.map((day) => sumBy(rows, ({ date, amount }) => (date === day ? amount : 0)) / 100)).toEqual(byDay);
  }
  const late = entry(0, { date: days[1], shift: 'evening', rateCardId: oldCardId });
  return { dairy, phone, reprice, expectRupees, late };
}

test('a late entry holds back only its own part of a re-price, and the next re-price changes no entry twice', async () => {
  const { dairy, phone, reprice, expectRupees, late } = await openRepricing();
  expect(await reprice()).toBeUndefined();
  await dairy.create('/collections', late);
  await expectRupees(501 * 430, 502 * 420, 501 * 430);
  expect(refusalCodes(phone)).toEqual(['changed']);

  expect(await reprice()).toBeUndefined();
  await expectRupees(501 * 430, 502 * 430, 501 * 430);
  expect(await dairy.rows('collectionChanges')).toHaveLength(1504);
});

test.each([
  [0, 'not_stored', 420],
  [1, 'partly_stored', 430],
])('with room for %d of the parts the phone says %s, and saving again does the rest', async (room, code, first) => {
  const { phone, reprice, expectRupees } = await openRepricing();
  phone.store.intercept = ({ kind, keys }) =>
    kind === 'write' && keys[0].includes(QUEUE) && room-- <= 0 ? 'fail' : undefined;
  expect(await reprice()).toMatchObject({ error: { code } });
  phone.store.intercept = () => {};
  // The days that gave way come back after a restart.
  await phone.start();
  await expectRupees(501 * first, 501 * 420, 501 * 420);
  expect(await reprice()).toBeUndefined();
  await expectRupees(501 * 430, 501 * 430, 501 * 430);
});
