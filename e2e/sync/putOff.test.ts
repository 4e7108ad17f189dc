import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { clear, losingReplies, offline, on } from './support/network';
import { Phone } from './support/phone';
import { litresIn, openScene, refusalCodes, saved } from './support/scene';

/** The database fails on any entry of 13 L, until `mend`. */
async function withFault() {
  const scene = await openScene();
  const run = (text: string) => scene.dairy.database.write((tx) => sql.raw(text).execute(tx));
  await run(`create trigger fault before insert on collections when new.litres = 1300
    begin select raise(abort, 'fault'); end`);
  const stuck = await saved(scene.phone, 'addCollection', scene.entry(0, { litres: '13' }));
  return { ...scene, stuck, mend: () => run('drop trigger fault') };
}

describe('a write that keeps getting a 500', () => {
  test('stops no pull and no other write, and goes once the fault is mended', async () => {
    const { dairy, phone, entry, mend } = await withFault();
    await saved(phone, 'addCollection', entry(1));
    await dairy.create('/collections', entry(2));
    await phone.sync();
    expect(litresIn(phone.state.records)).toBe(3300);
    expect(phone.state.writes).toHaveLength(1);
    expect(phone.status.problem).toContain('went wrong on the server');

    await mend();
    await phone.sync();
    expect(await dairy.rows('collections')).toHaveLength(3);
    expect(phone.status.problem).toBeNull();
    expect(phone.state.putOff.size).toBe(0);
  });

  test('can be discarded, and a delayed copy then does nothing', async () => {
    const { dairy, phone, stuck, mend } = await withFault();
    await saved(phone, 'editCollection', { fatPct: '5', ifRev: 1 }, { targetId: stuck.id });
    await phone.sync();
    const delayed = phone.network.requests.findLast(({ url }) => url.endsWith('/sync/push'))!;
    await phone.local.discard(phone.state.writes[0]!.id);
    await phone.start();
    await phone.sync();
    expect(refusalCodes(phone)).toEqual(['lost_basis']);

    await mend();
    await dairy.answer(delayed);
    expect(await dairy.rows('collections')).toEqual([]);
    expect(phone.rows('collections')).toEqual([]);
  });

  test('stays if it reached the server before it was discarded', async () => {
    const { dairy, phone, mend } = await withFault();
    await phone.sync();
    await mend();
    phone.network.weather = losingReplies;
    await phone.sync();
    phone.network.weather = clear;
    await phone.local.discard(phone.state.writes[0]!.id);
    await phone.sync();
    expect([phone.rows('collections').length, (await dairy.rows('collections')).length]).toEqual([1, 1]);
  });
});

describe('a write that needs the network', () => {
  async function openOwner() {
    const { dairy, operator } = await openScene(0);
    const phone = await Phone.of(dairy, dairy.owner);
    const promote = (targetId = operator.memberId) => phone.local.save('changeRole', { role: 'owner' }, { targetId });
    return { phone, promote };
  }

  test('is not queued without it, nor kept when it is refused', async () => {
    const { phone, promote } = await openOwner();
    expect(await promote(randomUUID())).toMatchObject({ error: { code: 'not_found' } });
    phone.network.weather = offline;
    expect(await promote()).toMatchObject({ error: { code: 'offline' } });
    expect(phone.store.keys('/queue/')).toEqual([]);
  });

  test('whose replies are lost waits in the queue, and a second try is the same write', async () => {
    const { phone, promote } = await openOwner();
    phone.network.weather = on('/sync/push', losingReplies);
    expect(await promote()).toMatchObject({ error: { code: 'unanswered' } });
    phone.network.weather = clear;
    expect(await promote()).toMatchObject({ ok: true, result: { role: 'owner' } });
    expect(new Set(phone.network.pushes.flat().map(({ key }) => key)).size).toBe(1);
    expect(phone.state.writes).toEqual([]);
  });
});
