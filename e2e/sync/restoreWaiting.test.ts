import { t } from '@dairy/domain';
import { describe, expect, test } from 'vitest';
import { losingReplies, offline, on } from './support/network';
import { Phone } from './support/phone';
import { does, made, openRestorable } from './support/restorable';
import { CARD, litresIn, saved } from './support/scene';

describe('while a phone has yet to return', () => {
  /** The owner's phone made a supplier, and does not come back. The operator's made an entry for them, and one more. */
  async function withOwnerAway() {
    const scene = await openRestorable();
    const restore = await scene.backUp();
    const supplier = await does(scene.owner, 'addSupplier', made({ name: 'Ramesh', milkType: 'cow' as const }));
    await does(scene.phone, 'addCollection', scene.entry(supplier.id));
    await does(scene.phone, 'addCollection', scene.entry(0));
    await restore();
    return { ...scene, supplier };
  }

  test('what builds on its writes waits, sent or unsent, and holds up no pull, new write or other resend', async () => {
    const { dairy, phone, owner, entry, supplier } = await withOwnerAway();
    await saved(phone, 'addCollection', entry(supplier.id, { shift: 'evening' }));
    await saved(phone, 'addCollection', entry(1));
    await dairy.create('/collections', entry(2));
    expect(await phone.sync()).toBe(true);
    expect(phone.rows('collections')).toHaveLength(3);
    expect(phone.status.restore).toMatchObject({ notBack: 1 });
    expect([...phone.state.putOff.values()]).toMatchObject([{ error: { code: 'not_back_yet' } }]);

    await owner.sync();
    await phone.sync();
    expect(phone.rows('collections')).toHaveLength(5);
    expect(phone.state.writes).toEqual([]);
  });

  test('the owner can stop waiting, and discard all that is then refused, for good', async () => {
    const { dairy, phone, owner } = await withOwnerAway();
    await phone.sync();
    expect(await dairy.ask('GET', '/sync/restore')).toMatchObject({ waiting: 1, refused: 0 });
    const { writes } = await dairy.ask('POST', '/sync/restore', { stopWaiting: true });
    expect(writes).toMatchObject([{ mutation: 'addCollection', body: { litres: '10' }, error: { code: 'not_found' } }]);
    await dairy.ask('POST', '/sync/restore', { discard: 1 });
    for (const each of [owner, phone]) await each.sync();
    expect(await dairy.rows('collections')).toHaveLength(1);
    expect(phone.status.restore).toMatchObject({ notBack: 0 });
  });

  test('an entry that was typed again since stands, and the lost one goes to the owner', async () => {
    const { dairy, phone, owner, entry, backUp } = await openRestorable();
    const restore = await backUp();
    for (const index of [0, 1]) await does(phone, 'addCollection', entry(index));
    await restore();
    await does(owner, 'addCollection', entry(0, { litres: '11' }));
    await phone.sync();
    expect(litresIn(phone.state.records)).toBe(2100);
    expect((await dairy.ask('GET', '/sync/restore')).writes).toMatchObject([{ error: { code: 'slot_taken' } }]);
  });

  test('a re-price comes back without the entries that were sent in the meantime', async () => {
    const { dairy, phone, owner, entry, backUp } = await openRestorable();
    const restore = await backUp();
    await does(phone, 'addCollection', entry(0));
    await saved(phone, 'addCollection', entry(1));
    await does(owner, 'addRateCard', made({ ...CARD, milkType: 'cow' as const, baseRate: '50' }));
    await does(owner, 'repriceCollections', { from: dairy.today, to: dairy.today, entries: 1, difference: '100' });
    await restore();
    for (const each of [phone, owner]) await each.sync();
    expect((await dairy.rows('collections')).map(({ rate }) => rate).sort()).toEqual([4200, 5200]);
  });

  test('lost suppliers keep their numbers; one who was given such a number since moves, and phones say so', async () => {
    const { dairy, phone, owner, backUp } = await openRestorable();
    const restore = await backUp();
    for (const name of ['Ramesh', 'Meena', 'Gita'])
      await does(phone, 'addSupplier', made({ name, milkType: 'cow' as const }));
    await owner.sync();
    await restore();
    await does(owner, 'addSupplier', made({ name: 'Suresh', milkType: 'cow' as const }));
    for (const each of [phone, owner]) await each.sync();
    const numbers = Object.fromEntries((await dairy.rows('suppliers')).map(({ name, number }) => [name, number]));
    expect(numbers).toMatchObject({ Ramesh: 6, Meena: 7, Gita: 8, Suresh: 9 });
    const told = ({ status }: Phone) =>
      status.notices.map((notice) => t(notice)).filter((text) => /^Number/.test(text));
    expect([told(phone), told(owner)]).toEqual([[], [expect.stringMatching(/^Number 6 .*9.*Suresh/)]]);
  });

  test('an edit waits for an entry whose reply was lost, which comes from its phone’s queue', async () => {
    const { dairy, phone, owner, entry, backUp } = await openRestorable();
    const restore = await backUp();
    const { id } = await saved(phone, 'addCollection', entry(0));
    phone.network.weather = losingReplies;
    await phone.sync();
    await does(owner, 'editCollection', { litres: '12', ifRev: 1 }, id);
    await restore();
    phone.network.weather = on('/sync/pull', offline);
    for (const each of [owner, phone]) await each.sync();
    expect(await dairy.rows('collections')).toMatchObject([{ litres: 1200 }]);
  });
});
