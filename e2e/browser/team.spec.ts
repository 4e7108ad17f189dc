import { Account, freshLogin, PASSWORD } from '../support/api';
import { expectEntries, village } from '../support/counter';
import { expect, test } from '../support/fixtures';
import { answer, openSettings, openSync, recordAll, startShift, watchShares } from '../support/sync';

test('an invited operator signs up, joins with the code, and gets the operator’s app', async ({
  phone,
  newPhone,
  owner,
}) => {
  await village(owner);
  const login = freshLogin();
  const shared = await watchShares(phone);
  await phone.signIn(owner);
  await phone.more('Team');
  await phone.press('Invite a member');
  await phone.fill({ Name: 'Meena', 'Phone or e-mail': login });
  await phone.press('Get a code');
  const code = await phone.page.getByTestId('code').innerText();
  await phone.press('Share');
  await expect.poll(() => shared).toEqual([expect.stringContaining(`Code: ${code}`)]);

  const hers = await newPhone();
  await hers.open();
  await hers.press('Create an account');
  await hers.fill({ 'Your name': 'Meena', 'Phone or e-mail': login, Password: PASSWORD });
  await hers.press('Sign up');
  await hers.press(/^Join with a code/);
  await hers.fill({ Code: 'AAAAAAAA' });
  await hers.press('Join');
  await expect(hers.text('This code is wrong')).toBeVisible();
  await hers.fill({ Code: code.toLowerCase() });
  await hers.press('Join');

  await hers.tab('Suppliers');
  await expect(hers.text('लक्ष्मी त्रिपाठी')).toBeVisible();
  await expect(hers.page.getByRole('tab', { name: /Dashboard|Sales|Stock|More/ })).toHaveCount(0);
  await recordAll(hers, [3, '7']);
  await expectEntries(owner, [{ litres: '7.00' }]);
  await openSettings(hers);
  await hers.press('Milk rates');
  await expect(hers.text('₹40.00').first()).toBeVisible();
  await expect(hers.button('Set a rate')).toHaveCount(0);

  await phone.press('Done');
  await expect(phone.button(/^Meena/)).toContainText(/Operator\s+Last sync: \d/);
});

test('a removed member is told, and can read and share what was unsent, also in the next dairy', async ({
  phone,
  newPhone,
  owner,
  server,
}) => {
  await village(owner);
  const meena = await owner.staff('operator', 'Meena');
  const hers = await newPhone();
  const shared = await watchShares(hers);
  await startShift(hers, meena);
  await hers.setOffline(true);
  await recordAll(hers, [3, '7.25']);

  await phone.signIn(owner);
  await phone.more('Team');
  await phone.press(/^Meena/);
  await phone.press('Remove from team');
  await answer(phone, 'Remove');
  await expect(phone.text('1 member')).toBeVisible();

  await hers.setOffline(false);
  await expect(hers.text('You were removed')).toBeVisible();
  await hers.page.reload();
  await expect(hers.text('You were removed')).toBeVisible();
  await hers.press('Show');
  await hers.press('Share as text');
  await expect.poll(() => shared).toEqual([expect.stringMatching(/लक्ष्मी त्रिपाठी.*7\.25 L.*₹304\.50/)]);

  const next = await Account.owner(server.address, 'Sagar Dairy');
  const { code } = await next.call('POST', '/invites', { login: meena.login, name: 'Meena', role: 'operator' });
  await hers.press('Back');
  await hers.press(/^Join with a code/);
  await hers.fill({ Code: code });
  await hers.press('Join');
  await openSync(hers);
  await expect(hers.text('Last synced')).toBeVisible();
  await hers.press('Show');
  await expect(hers.text(/7\.25 L/)).toBeVisible();
  expect([await owner.list('/collections'), await next.list('/collections')]).toEqual([[], []]);

  await hers.press('Discard all');
  await answer(hers, 'Discard');
  await expect(hers.text('Last synced')).toBeVisible();
  await expect(hers.button('Show')).toHaveCount(0);
  expect(await hers.page.evaluate(() => Object.keys(localStorage).join())).not.toContain('/queue/');
});

test('the owner’s code lets a driver set a new password', async ({ phone, newPhone, owner }) => {
  const { login } = await owner.staff('delivery', 'Suresh');
  await phone.signIn(owner);
  await phone.more('Team');
  await phone.press(/^Suresh/);
  await phone.press('Get a password reset code');
  const code = await phone.page.getByTestId('code').innerText();

  const his = await newPhone();
  await his.open();
  await his.press(/Reset with a code/);
  await his.fill({ 'Phone or e-mail': login, Code: code, 'New password': 'ghee-at-noon' });
  await his.press('Set password');
  await his.press('Settings');
  await expect(his.text(`Delivery · ${login}`)).toBeVisible();
  await owner.call('POST', '/auth/signin', { login, password: 'ghee-at-noon' });
});

test('Team says that it needs the network, and a business with records keeps its last owner', async ({
  phone,
  owner,
}) => {
  await owner.supplier('Ram');
  await phone.signIn(owner);
  await phone.setOffline(true);
  await phone.more('Team');
  await expect(phone.text('This needs the network.')).toBeVisible();
  await phone.setOffline(false);
  // The team comes by itself once the signal is back.
  await phone.press(/^Asha/);
  await phone.press('Leave this business');
  await answer(phone, 'Give it up');
  await expect(phone.text('This business has records, so it needs an owner.')).toBeVisible();
});

test('an invite’s link and one password lead to the counter, and the owner changes the role and cancels another', async ({
  phone,
  newPhone,
  owner,
}) => {
  await village(owner);
  await owner.call('POST', '/invites', { login: freshLogin(), name: 'Suresh', role: 'delivery' });
  const shared = await watchShares(phone);
  await phone.signIn(owner);
  await phone.more('Team');
  await phone.press('Invite a member');
  await phone.fill({ Name: 'Meena', 'Phone or e-mail': freshLogin() });
  await phone.press('Get a code');
  await expect(phone.page.getByRole('img', { name: 'QR code of the invite' })).toBeVisible();
  await phone.press('Share');
  await expect.poll(() => shared).toHaveLength(1);
  const [link, code] = /http\S+code=(\w+)/.exec(shared[0]!)!;

  const hers = await newPhone();
  const logged: string[] = [];
  hers.page.on('request', (request) => logged.push(request.url(), request.headers().referer ?? ''));
  await hers.page.goto(link);
  await hers.fill({ Password: PASSWORD });
  await hers.press('Join');
  await expect(hers.button('Add collection')).toBeVisible();
  expect([...logged, hers.page.url()].join()).not.toContain(code);
  // She keeps using the link to open the app.
  await hers.page.goto(link);
  await hers.page.waitForURL('**/app/');
  await expect(hers.button('Add collection')).toBeVisible();

  await phone.press('Done');
  await phone.press('Cancel the invite to Suresh');
  await answer(phone, 'Cancel invite');
  await expect(phone.text('Suresh')).toHaveCount(0);
  await phone.press(/^Meena/);
  await phone.choose('Delivery');
  await phone.press('Change role');
  await expect(phone.button(/^Meena/)).toContainText('Delivery');
  await hers.reconnect();
  await expect(hers.text('My route')).toBeVisible();
});

test('somebody who made a business by mistake renames it, then gives it up for the one that invited them', async ({
  phone,
  owner,
  server,
}) => {
  const meena = await Account.owner(server.address, 'Mistake');
  const { code } = await owner.call('POST', '/invites', { login: meena.login, name: 'Meena', role: 'operator' });
  await phone.signIn(meena);
  await openSettings(phone);
  await phone.press(/^Business/);
  await phone.fill({ 'Business name': 'Still wrong' });
  await phone.press('Save');
  await phone.press(/^Join another dairy/);
  await expect(phone.text('Give up Still wrong?')).toBeVisible();
  await answer(phone, 'Give it up');
  await phone.press(/^Join with a code/);
  await phone.fill({ Code: code });
  await phone.press('Join');
  await phone.press('Settings');
  await phone.press(/^Meena/);
  await phone.fill({ 'Your name': 'मीना' });
  await phone.press('Save');
  await expect(phone.button(/^मीना/)).toContainText('Operator');
  await expect(phone.text('Gokul Dairy')).toBeVisible();
});
