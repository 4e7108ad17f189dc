import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Account, daysAgo, today } from '../support/api';
import { Counter, expectEntries, village } from '../support/counter';
import { expect, test } from '../support/fixtures';
import { Phone } from '../support/phone';
import { serve } from '../support/serve';
import { answer, openSettings, openSync, recordAll, startShift, watchShares } from '../support/sync';

test('behind a Wi-Fi login page nothing leaves the queue, and a waiting entry can be undone', async ({
  phone,
  owner,
}) => {
  await village(owner);
  const shared = await watchShares(phone);
  await startShift(phone, owner);
  await phone.page.route('**/sync/**', (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Log in</h1>' }));
  await recordAll(phone, [1, '5'], [2, '6']);
  await phone.button('waiting to sync').first().click();
  await expect(phone.text('The Wi-Fi may need a login')).toBeVisible();
  await phone.press('Sync now');
  await expect(phone.text(/\d attempt/)).toHaveCount(2);
  await phone.press('Share as text');
  await expect.poll(() => shared).toEqual([expect.stringMatching(/Vadod.* 5 L.*\n.*Mogri.* 6 L/)]);

  await phone.button('Undo this entry').first().click();
  await answer(phone, 'Undo');
  await expect(phone.text('3 waiting')).toBeVisible();
  expect(await owner.list('/collections')).toEqual([]);
  await phone.page.unroute('**/sync/**');
  await phone.press('Sync now');
  await expect(phone.text('All sent')).toBeVisible();
  await expectEntries(owner, [{ litres: '5.00' }]);
});

test('a phone with a wrong clock says so, and records for the server’s day', async ({ phone, owner }) => {
  await village(owner);
  await phone.page.clock.install({ time: Date.now() - 3 * 86_400_000 });
  await startShift(phone, await owner.staff('operator', 'Meena'));
  await expect(phone.text('This phone’s clock is 3 days slow.')).toBeVisible();
  await phone.press('OK');
  await expect(phone.text('clock is')).toHaveCount(0);
  await recordAll(phone, [1, '5']);
  await expectEntries(owner, [{ date: today(), syncedLate: false }]);
});

test('a supplier whose number was given out elsewhere is renumbered, and the phone says so', async ({
  phone,
  owner,
}) => {
  await village(owner);
  await startShift(phone, await owner.staff('operator', 'Meena'));
  await phone.setOffline(true);
  await phone.tab('Suppliers');
  await phone.press('Add supplier');
  await phone.fill({ Name: 'Gita Rao' });
  await phone.press('Save');
  await recordAll(phone, [4, '5']);
  await owner.supplier('Hari Das', { number: 4 });
  await phone.setOffline(false);

  const notice = phone.text('This supplier is now 5 · Gita Rao');
  await expect(notice).toBeVisible();
  const gita = (await owner.list('/suppliers')).find(({ number }) => number === 5);
  await expectEntries(owner, [{ supplierId: gita.id }]);
  await phone.page.reload();
  await expect(notice).toBeVisible();
  await phone.press('OK');
  await expect(notice).toHaveCount(0);
});

test('two tabs both record, only one sends, and the other takes over when it closes', async ({
  phone,
  owner,
  crashes,
}) => {
  await village(owner);
  await startShift(phone, owner);
  const second = new Phone(await phone.page.context().newPage(), phone.address);
  second.page.on('pageerror', (error) => crashes.push(String(error)));
  const calls: string[] = [];
  second.page.on('request', (request) => request.url().includes('/sync/') && calls.push(request.url()));
  await second.open();

  await recordAll(second, [1, '5']);
  await recordAll(phone, [2, '6']);
  await expectEntries(owner, [{ litres: '5.00' }, { litres: '6.00' }]);
  await expect(second.text('11 L').first()).toBeVisible();
  await expect(second.text('waiting to sync')).toHaveCount(0);
  expect(calls).toEqual([]);

  await phone.page.close();
  await recordAll(second, [3, '7']);
  await expectEntries(owner, [{ litres: '5.00' }, { litres: '6.00' }, { litres: '7.00' }]);
});

test('a half-typed entry survives another tab renewing the identity, and that tab’s sign-out ends both', async ({
  phone,
  owner,
}) => {
  await village(owner);
  await startShift(phone, owner);
  const second = new Phone(await phone.page.context().newPage(), phone.address);
  await second.open();
  const counter = await new Counter(phone).open();
  await counter.type(1, 5);
  await phone.page.waitForFunction(() => Object.values(localStorage).some((text) => text.includes('"litres":"5"')));

  // Any change to the stored identity makes the first tab open its store afresh.
  const synced = phone.page.waitForResponse(/\/sync\/pull/);
  await second.page.evaluate(() => (localStorage['dairy/identity'] += ' '));
  await synced;
  await expect(phone.field('Litres')).toHaveValue('5');
  await phone.fill({ 'Fat %': '4.5', 'SNF %': '8.5' });
  await phone.press('Save');
  await expectEntries(owner, [{ litres: '5.00' }]);

  await openSettings(second);
  await expect(second.text('Nothing waiting')).toBeVisible();
  await second.press('Sign out');
  await answer(second, 'Sign out');
  await expect(phone.button('Sign in')).toBeVisible();
});

test('after the server is restored from a backup, the phone puts back what it lost, and the owner settles the rest', async ({
  page,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'dairy-restore-'));
  const [live, backup] = [join(folder, 'live'), join(folder, 'backup')];
  let server = await serve({ dataDir: live });
  const restart = async (dataDir: string, whileDown = () => {}) => {
    await server.stop();
    whileDown();
    server = await serve({ dataDir, port: Number(new URL(server.address).port) });
  };
  try {
    const owner = await Account.owner(server.address);
    await village(owner);
    await owner.staff('operator', 'Meena');
    const phone = new Phone(page, server.address);
    await startShift(phone, owner);
    await restart(live, () => cpSync(live, backup, { recursive: true }));
    await recordAll(phone, [1, '5'], [2, '6']);
    await openSync(phone);
    await phone.press('Sync now');
    await expect(phone.text('All sent')).toBeVisible();
    await expect(phone.button('Sync now')).toHaveAttribute('aria-busy', 'false');

    await restart(backup);
    const { id: supplierId } = (await owner.list('/suppliers')).find(({ number }) => number === 1);
    const typedAgain = { supplierId, date: today(), litres: '7', fatPct: '4.5', snfPct: '8.5' };
    await owner.create('/collections', { ...typedAgain, shift: 'morning' });
    await phone.press('Sync now');
    await expect(phone.text(/restored to how it was on .*1 change is not back/s)).toBeVisible();
    await expectEntries(owner, [{ litres: '6.00' }, { litres: '7.00' }]);
    await phone.press('Review');
    await expect(phone.text('Meena')).toBeVisible();
    await expect(phone.text(/Vadod.* 5 L/)).toBeVisible();
    await phone.press('Discard those refused');
    await answer(phone, 'Discard');
    await expect(phone.text('Not back yet')).toHaveCount(0);
  } finally {
    await server.stop();
    rmSync(folder, { recursive: true });
  }
});

test('a new phone shows how many days it has downloaded, and can record meanwhile', async ({ phone, owner }) => {
  await owner.rateCard();
  const farmers = Array.from({ length: 150 }, (_, index) => ({ name: `Farmer ${index}`, milkType: 'cow' }));
  const ids = await owner.createAll('/suppliers', farmers);
  const reading = { shift: 'evening', litres: '10', fatPct: '4.5', snfPct: '8.5' };
  const days = Array.from({ length: 34 }, (_, back) => daysAgo(back + 1));
  await owner.createAll(
    '/collections',
    days.flatMap((date) => ids.map((supplierId) => ({ ...reading, supplierId, date }))),
  );
  let release = () => {};
  const slowLink = new Promise<void>((resolve) => (release = resolve));
  await phone.page.route(/\/sync\/pull\?since/, (route) => slowLink.then(() => route.continue()));

  await phone.signIn(owner);
  await expect(phone.text(/Downloading: \d+ of 35 days/)).toBeVisible();
  await (await new Counter(phone).open()).record(1, '5');
  release();
  await expect(phone.text('Downloading')).toHaveCount(0);
});

test('a long queue is drawn a screen at a time, and a damaged write is shown as text', async ({ phone, owner }) => {
  await village(owner);
  await startShift(phone, owner);
  await phone.blockApi();
  await recordAll(phone, [1, '5']);
  await phone.page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.includes('/queue/'))!;
    const [write, prefix] = [JSON.parse(localStorage[key]), key.slice(0, key.lastIndexOf('/') + 1)];
    for (let order = 2; order <= 2000; order++) {
      const id = crypto.randomUUID();
      const payload = {
        ...write.payload,
        id,
        date: new Date(Date.now() - order * 86_400_000).toISOString().slice(0, 10),
      };
      localStorage[prefix + id] = JSON.stringify({ ...write, id, key: id, order, payload });
    }
    localStorage[`${prefix}damaged`] = '{"summary":"Gita 9 L';
  });
  await phone.page.reload();
  await phone.press('Review');
  await expect(phone.text('2000 waiting · 1 needs attention')).toBeVisible();
  await expect(phone.text('Gita 9 L')).toBeVisible();
  await expect(phone.text('Milk entry').first()).toBeVisible();
  expect(await phone.page.getByText('Milk entry').count()).toBeLessThan(40);

  await phone.press('Discard');
  await answer(phone, 'Discard');
  await expect(phone.text(/^2000 waiting$/)).toBeVisible();
});
