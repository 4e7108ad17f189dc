import { addDays } from '@dairy/domain';
import { randomUUID } from 'node:crypto';
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { checkAgreement } from './simulation/agreement';
import { clear, offline, on } from './support/network';
import { Phone } from './support/phone';
import { CARD, litresIn, openScene, refusalCodes, saved, scratchFolder, sendAllAgain, watch } from './support/scene';

/** A dairy on disk. `backUp` gives the function that takes the server back to that moment. */
async function openRestorable(supplierCount?: number) {
  const folder = scratchFolder();
  const [dataDir, copy] = [join(folder, 'data'), join(folder, 'copy')];
  const scene = await openScene(supplierCount, { dataDir });
  const copyWhileStopped = async (from: string, to: string) => {
    await scene.dairy.close();
    rmSync(to, { recursive: true, force: true });
    cpSync(from, to, { recursive: true });
    await scene.dairy.start();
  };
  const backUp = async () => {
    await copyWhileStopped(dataDir, copy);
    return () => copyWhileStopped(copy, dataDir);
  };
  return { ...scene, backUp, owner: await Phone.of(scene.dairy, scene.dairy.owner) };
}

const amounts = (rows: { id: string; amount: number }[]) => new Map(rows.map(({ id, amount }) => [id, amount]));

describe('after the server is restored from a backup', () => {
  test('a phone offers back lost suppliers, entries and edits, and keeps its queue', async () => {
    const { dairy, phone, entry, backUp } = await openRestorable();
    const [targetId] = await dairy.create('/collections', entry(0));
    const restore = await backUp();
    await phone.sync();
    const supplier = await saved(phone, 'addSupplier', { id: randomUUID(), name: 'Ramesh', milkType: 'cow' });
    await saved(phone, 'addCollection', entry(supplier.id));
    await saved(phone, 'editCollection', { litres: '12', ifRev: 1 }, { targetId });
    await phone.sync();
    await saved(phone, 'addCollection', entry(1));
    await saved(phone, 'addCollection', entry(supplier.id, { shift: 'evening' }));
    const told = amounts(phone.rows('collections'));

    await restore();
    await phone.sync();
    await phone.start();
    expect(refusalCodes(phone)).toEqual(['not_found', 'lost_in_restore', 'lost_in_restore', 'lost_in_restore']);
    await checkAgreement(dairy, phone, 'The phone');
    await sendAllAgain(phone);
    expect(amounts(await dairy.rows('collections'))).toEqual(told);
    expect(phone.state.writes).toEqual([]);
  });

  test('several phones offer back the same records: each arrives once, at the amount that was told', async () => {
    const { dairy, phone, owner, entry, backUp } = await openRestorable();
    const restore = await backUp();
    await dairy.create('/rate-cards', { ...CARD, effectiveFrom: dairy.today, baseRate: '50' });
    const [supplier] = await dairy.create('/suppliers', { name: 'Ramesh', milkType: 'cow' });
    await dairy.create('/collections', entry(0), entry(supplier!));
    const told = amounts(await dairy.rows('collections'));
    for (const each of [phone, owner]) await each.sync();

    await restore();
    for (const each of [phone, owner]) await each.sync();
    expect([phone, owner].map(({ needingAttention }) => needingAttention.length)).toEqual([3, 4]);
    for (const each of [phone, owner]) await sendAllAgain(each);
    expect(amounts(await dairy.rows('collections'))).toEqual(told);
    expect(await dairy.rows('rateCards')).toHaveLength(2);
    expect([...phone.state.writes, ...owner.state.writes]).toEqual([]);
  });

  test.each(['morning', 'evening'])(
    'an entry that was deleted and made again for the %s counts once',
    async (shift) => {
      const { dairy, phone, owner, entry, backUp } = await openRestorable();
      const [targetId] = await dairy.create('/collections', entry(0));
      const restore = await backUp();
      await phone.sync();
      await saved(phone, 'deleteCollection', { ifRev: 1 }, { targetId });
      const again = await saved(phone, 'addCollection', entry(0, { shift }));
      for (const each of [phone, owner]) await each.sync();
      await phone.start();

      await restore();
      for (const each of [phone, owner]) await each.sync();
      for (const each of [phone, owner]) {
        await sendAllAgain(each);
        expect(amounts(await dairy.rows('collections'))).toEqual(amounts([again]));
        expect(each.state.writes).toEqual([]);
        await checkAgreement(dairy, each, 'The phone');
      }
    },
  );

  test('an entry that was made and deleted since the backup is not offered', async () => {
    const { phone, entry, backUp } = await openRestorable();
    const restore = await backUp();
    const { id } = await saved(phone, 'addCollection', entry(0));
    await saved(phone, 'deleteCollection', { ifRev: 1 }, { targetId: id });
    await phone.sync();

    await restore();
    expect(await phone.sync()).toBe(true);
    expect(phone.state.writes).toEqual([]);
  });

  test('two phones hold different versions of a lost entry: the second to send sees a conflict', async () => {
    const { dairy, phone, owner, entry, backUp } = await openRestorable();
    const restore = await backUp();
    const [id] = await dairy.create('/collections', entry(0));
    await phone.sync();
    await dairy.ask('PATCH', `/collections/${id}`, { rateOverride: '55' });
    await owner.sync();

    await restore();
    for (const each of [phone, owner]) await each.sync();
    for (const each of [phone, owner]) await sendAllAgain(each);
    expect(owner.needingAttention).toMatchObject([
      { payload: { rateOverride: '55.00' }, refusal: { current: { rate: '42.00' } } },
    ]);
  });

  test.each([false, true])(
    'between a push and its pull, the writes go again (with a later write: %s)',
    async (later) => {
      const { dairy, phone, entry, backUp } = await openRestorable();
      const restore = await backUp();
      await saved(phone, 'addCollection', entry(0));
      const totals = watch(phone);
      phone.network.weather = on('/sync/pull', offline);
      await phone.sync();
      expect(phone.state.accepted.size).toBe(1);

      await restore();
      await dairy.create('/suppliers', { name: 'Moves the counter on', milkType: 'cow' });
      if (later) await saved(phone, 'addCollection', entry(1));
      phone.network.weather = clear;
      expect(await phone.sync()).toBe(true);
      expect(await dairy.rows('collections')).toHaveLength(later ? 2 : 1);
      expect(totals).toEqual(later ? [1000, 2000] : [1000]);
      expect(phone.state.writes).toEqual([]);
    },
  );

  test('a kill at any storage write while they are offered loses none and offers none twice', async () => {
    const { dairy, phone, entry, backUp } = await openRestorable();
    const restore = await backUp();
    await dairy.create('/collections', entry(0), entry(1), entry(2));
    await phone.sync();
    await restore();
    for (let kills = 0; kills < 8; kills++) {
      await new Promise((killed) => {
        phone.store.intercept = ({ kind }) => (kind === 'write' ? (setImmediate(killed), 'killAfter') : undefined);
        void phone.sync();
      });
      phone.store.intercept = () => {};
      await phone.start();
      expect(
        new Set([...phone.rows('collections'), ...phone.state.writes.map(({ payload }) => payload)].map(({ id }) => id))
          .size,
      ).toBe(3);
    }
    await phone.sync();
    expect(phone.needingAttention).toHaveLength(3);
  });

  test('a second restore offers the same entries again', async () => {
    const { dairy, phone, entry, backUp } = await openRestorable();
    const restore = await backUp();
    await saved(phone, 'addCollection', entry(0));
    await phone.sync();
    for (let times = 0; times < 2; times++) {
      await restore();
      await phone.sync();
      await phone.start();
      expect(refusalCodes(phone)).toEqual(['lost_in_restore']);
      await sendAllAgain(phone);
      expect(await dairy.rows('collections')).toHaveLength(1);
    }
  });

  test('a gap of 4,200 entries comes back in parts that fit the phone', async () => {
    const { dairy, phone, entry, backUp } = await openRestorable(300);
    const restore = await backUp();
    const slot = (index: number) => ({ date: addDays(dairy.today, -Math.floor(index / 300)) });
    await dairy.create('/collections', ...Array.from({ length: 4200 }, (_, index) => entry(index % 300, slot(index))));
    await phone.sync();
    const told = amounts(phone.rows('collections'));

    await restore();
    await phone.sync();
    const parts: number[] = [];
    while (phone.needingAttention.length > 0 && parts.length < 5) {
      await phone.start();
      parts.push(phone.needingAttention.length);
      await sendAllAgain(phone);
    }
    expect(parts).toEqual([1500, 1500, 1200]);
    expect(amounts(await dairy.rows('collections'))).toEqual(told);
    expect(litresIn(phone.state.records)).toBe(4200 * 1000);
    expect(phone.store.overflows).toBe(0);
  });
});
