import { t, addDays } from '@dairy/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { losingReplies } from './support/network';
import { Phone } from './support/phone';
import { CARD, litresIn, openScene, openShop, refusalCodes, saved } from './support/scene';
import { DAY, HOUR } from './support/server';

/** The phone has 10 L for a slot in which the server has 7 L. */
async function slotConflict() {
  const scene = await openScene();
  const [theirs] = await scene.dairy.create('/collections', scene.entry(0, { litres: '7' }));
  return { ...scene, theirs: theirs!, mine: await saved(scene.phone, 'addCollection', scene.entry(0)) };
}

/** The phone has edited an entry twice, against a version that the owner has since changed. */
async function editConflict() {
  const scene = await openScene();
  const { dairy, phone, entry } = scene;
  const [targetId] = await dairy.create('/collections', entry(0));
  await phone.sync();
  await saved(phone, 'editCollection', { litres: '11', ifRev: 1 }, { targetId });
  await saved(phone, 'editCollection', { fatPct: '5', ifRev: 2 }, { targetId });
  await dairy.ask('PATCH', `/collections/${targetId}`, { litres: '20' });
  await phone.sync();
  return { ...scene, targetId };
}

describe('a refused write', () => {
  test('leaves the totals, and needs attention with both values, after a restart too', async () => {
    const { dairy, phone } = await slotConflict();
    await phone.sync();
    await phone.start();
    await phone.sync();
    expect(phone.network.pushes).toHaveLength(1);
    expect(litresIn(phone.state.records)).toBe(700);
    expect(phone.needingAttention).toMatchObject([
      {
        payload: { litres: '10' },
        outline: { result: { amount: 42000 } },
        refusal: { status: 409, current: { litres: '7.00', enteredBy: dairy.owner.memberId } },
      },
    ]);
  });

  test('a form that was opened on it cannot overwrite the other person’s edit', async () => {
    const { phone, targetId } = await editConflict();
    const late = await phone.local.save('editCollection', { litres: '12', ifRev: 2 }, { targetId });
    expect(late).toMatchObject({ ok: false, error: { code: 'in_conflict' } });
    expect(litresIn(phone.state.records)).toBe(2000);
  });

  test('"Use mine" is an ordinary edit that takes its place', async () => {
    const { dairy, phone, theirs, operator } = await slotConflict();
    await phone.sync();
    const { id, refusal } = phone.needingAttention[0]!;
    await saved(
      phone,
      'editCollection',
      { litres: '10', ifRev: 1 },
      { targetId: theirs, replaces: id, basis: refusal!.current },
    );
    await phone.sync();
    expect(await dairy.rows('collections')).toMatchObject([{ id: theirs, litres: 1000, changedBy: operator.memberId }]);
    expect(phone.store.keys('/queue/')).toEqual([]);
  });

  test('stays as it was if its fix is refused on the phone', async () => {
    const { phone, entry } = await slotConflict();
    await phone.sync();
    const before = phone.state.writes;
    const fix = await phone.local.save('addCollection', entry(0), { replaces: before[0]!.id });
    expect(fix).toMatchObject({ error: { code: 'slot_taken' } });
    expect(phone.state.writes).toEqual(before);
  });

  test('can be fixed by an operator on the next day', async () => {
    const { dairy, phone, entry } = await slotConflict();
    const fixed = entry(1);
    dairy.time += DAY;
    await phone.sync();
    await saved(phone, 'addCollection', fixed, { replaces: phone.needingAttention[0]!.id });
    await phone.sync();
    expect(await dairy.rows('collections')).toContainEqual(expect.objectContaining({ id: fixed.id, syncedLate: true }));
  });

  test('is gone for good once discarded, even if a delayed copy lands in a freed slot', async () => {
    const { dairy, phone, theirs } = await slotConflict();
    await phone.sync();
    await phone.local.discard(phone.needingAttention[0]!.id);
    await dairy.ask('DELETE', `/collections/${theirs}`);
    const late = await dairy.answer(phone.network.requests.find(({ url }) => url.endsWith('/sync/push'))!);
    expect(late.body.results).toMatchObject([{ status: 409 }]);
    await phone.start();
    expect(phone.state.writes).toEqual([]);
    expect(await dairy.rows('collections')).toEqual([]);
  });

  test('keeps the server’s reason, and can be sent again once that is mended', async () => {
    const { dairy } = await openScene();
    const { productId } = await openShop(dairy);
    const phone = await Phone.of(dairy, dairy.owner);
    await saved(phone, 'adjustStock', { id: randomUUID(), productId, change: '-8', reason: 'Spilt' });
    await dairy.create('/stock/adjust', { productId, change: '-5', reason: 'Sold' });
    await phone.sync();
    expect(phone.needingAttention).toMatchObject([
      { refusal: { status: 422, error: { message: 'Not enough stock' } } },
    ]);
    await dairy.create('/stock/adjust', { productId, change: '4', reason: 'Found' });
    await phone.local.sendAgain([phone.needingAttention[0]!.id]);
    await phone.sync();
    expect(phone.rows('products')).toMatchObject([{ onHand: 100 }]);
    expect(phone.state.writes).toEqual([]);
  });
});

describe('writes that build on a refused one', () => {
  test('an edit of a changed version is a conflict, and the edit after it overwrites nothing', async () => {
    const { dairy, phone } = await editConflict();
    expect(phone.state.writes.map(({ refusal }) => refusal?.current?.litres)).toEqual(['20.00', undefined]);
    expect(await dairy.rows('collections')).toMatchObject([{ litres: 2000, fatPct: 45 }]);
    expect(phone.rows('collections')).toEqual(await dairy.rows('collections'));
  });

  test('they go once it is fixed', async () => {
    const { dairy, phone, mine, entry } = await slotConflict();
    await saved(phone, 'editCollection', { litres: '12', ifRev: 1 }, { targetId: mine.id });
    await phone.sync();
    await saved(phone, 'addCollection', entry(1, { id: mine.id }), { replaces: phone.needingAttention[0]!.id });
    expect(litresIn(phone.state.records)).toBe(1900);
    await phone.sync();
    expect(await dairy.rows('collections')).toContainEqual(expect.objectContaining({ id: mine.id, litres: 1200 }));
    expect(phone.state.writes).toEqual([]);
  });

  test('they need attention once it is discarded', async () => {
    const { dairy, phone } = await editConflict();
    await phone.local.discard(phone.needingAttention[0]!.id);
    await phone.sync();
    expect(refusalCodes(phone)).toEqual(['lost_basis']);
    expect(phone.needingAttention).toMatchObject([{ payload: { fatPct: '5' } }]);
    expect(await dairy.rows('collections')).toMatchObject([{ litres: 2000, fatPct: 45 }]);
  });
});

describe('what the server does differently', () => {
  test.each([false, true])('a supplier is renumbered, and the phone says so (edited offline: %s)', async (edited) => {
    const { dairy, phone, entry } = await openScene();
    const { id, number } = await saved(phone, 'addSupplier', { id: randomUUID(), name: 'Ramesh', milkType: 'cow' });
    if (edited) await saved(phone, 'editSupplier', { village: 'Vadod', ifRev: 1 }, { targetId: id });
    await saved(phone, 'addCollection', entry(id));
    await dairy.create('/suppliers', { name: 'Suresh', milkType: 'cow', number });
    await phone.sync();
    await phone.start();
    expect(phone.state.records.get('suppliers', id)).toMatchObject({ number: 7 });
    expect(phone.status.notices.map((notice) => t(notice))).toEqual([
      expect.stringMatching(/^Number 6 .* now .*7.*Ramesh/),
    ]);
    expect(await dairy.rows('collections')).toMatchObject([{ supplierId: id }]);
  });

  test('a number that the user changed offline is no renumbering', async () => {
    const { phone } = await openScene();
    const { id } = await saved(phone, 'addSupplier', { id: randomUUID(), name: 'Ramesh', milkType: 'cow' });
    await saved(phone, 'editSupplier', { number: 50, ifRev: 1 }, { targetId: id });
    await phone.sync();
    expect(phone.state.records.get('suppliers', id)).toMatchObject({ number: 50 });
    expect(phone.status.notices).toEqual([]);
  });

  test('the amount that the farmer was told survives a newer card', async () => {
    const { dairy, phone, entry } = await openScene();
    const { amount } = await saved(phone, 'addCollection', entry(0));
    await dairy.create('/rate-cards', { ...CARD, effectiveFrom: addDays(dairy.today, -1), baseRate: '50' });
    dairy.time += HOUR / 2;
    phone.network.weather = losingReplies;
    await phone.sync();
    expect(await dairy.rows('collections')).toMatchObject([{ amount }]);
    expect(amount).toBe(42_000);
  });
});
