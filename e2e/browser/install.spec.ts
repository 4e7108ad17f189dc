import { chromium } from '@playwright/test';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { bundleServiceWorker } from '../../scripts/bundleServiceWorker';
import { launchOptions } from '../../scripts/chromium';
import { Account } from '../support/api';
import { Counter, expectEntries, village } from '../support/counter';
import { expect, test } from '../support/fixtures';
import { Phone } from '../support/phone';
import { serve } from '../support/serve';
import { answer, recordAll } from '../support/sync';

const ROOT = join(__dirname, '../..');
const isInstalled = (phone) => phone.page.waitForFunction(() => navigator.serviceWorker.controller);

let folder;
const endings: (() => unknown)[] = [];
// Inside the project, where a copy of the server finds its libraries.
test.beforeEach(() => void (folder = mkdtempSync(join(ROOT, '.build/install-'))));
test.afterEach(async () => {
  for (const end of endings.splice(0)) await end();
  rmSync(folder, { recursive: true });
});

async function startServer(options = {}) {
  const server = await serve({ dataDir: join(folder, 'data'), ...options });
  endings.push(server.stop);
  return server;
}

/** A browser whose profile outlasts it. */
async function openBrowser(address, args: string[] = []) {
  const options = launchOptions();
  const browser = await chromium.launchPersistentContext(join(folder, 'profile'), {
    ...options,
    args: [...options.args!, ...args],
    serviceWorkers: 'allow',
  });
  endings.unshift(() => browser.close());
  return new Phone(browser.pages()[0]!, address);
}

test('after one visit, a closed browser starts the app with the server stopped, and records a shift', async () => {
  const server = await startServer();
  const owner = await Account.owner(server.address);
  await village(owner);
  const first = await openBrowser(server.address);
  await first.page.addInitScript('navigator.storage.persist = async () => (window.askedToKeep = true)');
  await first.signIn(await owner.staff('operator', 'Meena'));
  await isInstalled(first);
  expect(await first.page.evaluate('window.askedToKeep')).toBe(true);
  const devTools = await first.page.context().newCDPSession(first.page);
  expect((await devTools.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
  await first.page.context().close();
  await server.stop();

  const phone = await openBrowser(server.address);
  await phone.open();
  await recordAll(phone, [1, '5'], [2, '6'], [3, '7']);
  const scripts = readdirSync(join(ROOT, 'dist/web/_expo/static/js/web')).filter((name) => name.endsWith('.js'));
  expect(scripts.length, 'some scripts are loaded late').toBeGreaterThan(1);
  for (const name of scripts)
    expect(await phone.page.evaluate(`fetch('_expo/static/js/web/${name}').then(({ ok }) => ok)`)).toBe(true);

  await startServer({ port: Number(new URL(server.address).port) });
  await phone.reconnect();
  await expectEntries(owner, [{ litres: '5.00' }, { litres: '6.00' }, { litres: '7.00' }]);
});

test('an app that is told to update fetches the new version, waits for a half-typed entry, and keeps its queue', async () => {
  cpSync(join(ROOT, 'dist'), join(folder, 'dist'), { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const server = await startServer({ command: [join(folder, 'dist/dairy.mjs')] });
  const owner = await Account.owner(server.address);
  await village(owner);
  const phone = await openBrowser(server.address);
  await phone.page.clock.install();
  await phone.signIn(owner);
  await isInstalled(phone);
  const counter = await new Counter(phone).open();

  const web = join(folder, 'dist/web');
  const page = join(web, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('<title>', '<title>New '));
  const files = readdirSync(web, { recursive: true, encoding: 'utf8' }).filter((name) => /(?<!^sw)\.\w+$/.test(name));
  await bundleServiceWorker(
    web,
    files.map((name) => join(web, name)),
  );
  const json = { error: { code: 'update_app', message: 'Update the app.' } };
  await phone.page.route('**/sync/**', (route) => route.fulfill({ status: 426, json }));
  await counter.record(1, '5');
  await counter.type(2, '6');
  await expect
    .poll(() => phone.page.evaluate('navigator.serviceWorker.ready.then(({ waiting }) => !!waiting)'))
    .toBe(true);
  await phone.page.clock.fastForward(10_000);
  await counter.type('4.5', '8.5');
  await expect(counter.lastSave).toContainText('6 L');
  await expect(phone.page).toHaveTitle('Dairy Management');

  await counter.close();
  await expect(phone.page).toHaveTitle('New Dairy Management');
  expect(await owner.list('/collections')).toEqual([]);
  await phone.part('milk-collected').waitFor();
  await phone.page.unrouteAll();
  await phone.reconnect();
  await expectEntries(owner, [{ litres: '5.00' }, { litres: '6.00' }]);
});

test('over plain HTTP the app records, syncs and copies, and says that it cannot start offline', async ({ owner }) => {
  await village(owner);
  const address = owner.address.replace('127.0.0.1', 'dairy.test');
  const phone = await openBrowser(address, ['--host-resolver-rules=MAP dairy.test 127.0.0.1', '--no-proxy-server']);
  await phone.open();
  expect(await phone.page.evaluate('[isSecureContext, navigator.locks, crypto.randomUUID]')).toEqual([
    false,
    undefined,
    undefined,
  ]);
  await expect(phone.text('cannot start offline')).toBeVisible();
  await phone.signIn(owner);
  await recordAll(phone, [1, '5']);
  await expectEntries(owner, [{ litres: '5.00' }]);

  await phone.more('Team');
  await phone.press('Invite a member');
  await phone.fill({ Name: 'Meena', 'Phone or e-mail': '9123456789' });
  await phone.press('Get a code');
  await phone.press('Share');
  await phone.press('Done');
  await phone.press('Invite a member');
  await phone.field('Name').press('ControlOrMeta+V');
  await expect(phone.field('Name')).toHaveValue(new RegExp(`${address}/app/#`));
});

test('the browser’s Back closes a sheet, goes back a screen, and asks about what was typed', async ({
  phone,
  owner,
}) => {
  const back = async () => {
    await phone.page.waitForFunction(() => history.state === 'app');
    await phone.page.goBack();
  };
  await phone.signIn(owner);
  await phone.more('Team');
  await phone.press(/^Asha/);
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await back();
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);

  await phone.press('Invite a member');
  await phone.fill({ Name: 'Meena' });
  await back();
  await expect(phone.text('Leave without saving?')).toBeVisible();
  await back();
  await expect(phone.field('Name')).toHaveValue('Meena');
  await back();
  await answer(phone, 'Leave');
  await expect(phone.text('1 member')).toBeVisible();
  await back();
  await expect(phone.button('Team')).toBeVisible();
  await back();
  await expect(phone.part('milk-collected')).toBeVisible();
  await back();
  await expect(phone.text('Press Back again to leave')).toBeVisible();
});
