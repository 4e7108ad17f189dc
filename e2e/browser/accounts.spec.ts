import { Account, freshLogin, PASSWORD } from '../support/api';
import { expectEntries, village } from '../support/counter';
import { expect, test } from '../support/fixtures';
import { answer, openSettings, openSync, recordAll, startShift } from '../support/sync';

test('sign-in puts each error under its field, and keeps what was typed', async ({ phone, owner }) => {
  await phone.open();
  await expect(phone.page.getByRole('button', { name: 'Sign in' })).toHaveCount(1);
  await expect(phone.page.getByLabel('Password')).toHaveCount(1);

  await phone.fill({ 'Phone or e-mail': '12345' });
  await phone.press('Sign in');
  await expect(phone.text('Give a 10-digit mobile number or an e-mail address.')).toBeVisible();
  await expect(phone.text('Password is needed.')).toBeVisible();

  await phone.fill({ 'Phone or e-mail': owner.login, Password: 'not-the-one' });
  await phone.press('Sign in');
  await expect(phone.text('Wrong phone, e-mail or password.')).toBeVisible();
  await expect(phone.field('Password')).toHaveAttribute('aria-invalid', 'true');

  await phone.setOffline(true);
  await phone.press('Sign in');
  await expect(phone.text('This needs the network.')).toBeVisible();
  await expect(phone.field('Phone or e-mail')).toHaveValue(owner.login);
});

test('a sign-in sent by Enter shows progress, gives up at its time-out, and can be tried again', async ({
  phone,
  owner,
}) => {
  await phone.page.clock.install();
  await phone.open();
  await phone.page.route('**/auth/signin', () => undefined, { times: 1 });
  await phone.fill({ 'Phone or e-mail': owner.login, Password: PASSWORD });
  await phone.field('Password').press('Enter');
  await expect(phone.button('Sign in')).toHaveAttribute('aria-busy', 'true');

  await phone.page.clock.fastForward(15_000);
  await expect(phone.text('The server took too long to answer.')).toBeVisible();
  await phone.press('Try again');
  await expect(phone.button('Add your first supplier')).toBeVisible();
});

test('the server address is checked, tidied and remembered, and changing it signs out', async ({
  phone,
  owner,
  server,
}) => {
  const otherName = `localhost:${new URL(server.address).port}`;
  await phone.open();
  await phone.press(/^Server: /);
  await phone.fill({ 'Server address': 'my dairy' });
  await phone.press('Save');
  await expect(phone.text('Give an address such as')).toBeVisible();
  await phone.fill({ 'Server address': ` ${otherName.toUpperCase()}/app/ ` });
  await phone.press('Save');
  await expect(phone.button(`Server: ${otherName}`)).toBeVisible();

  await phone.page.reload();
  const call = phone.page.waitForRequest('**/auth/signin');
  await phone.signIn(owner);
  expect((await call).url()).toBe(`http://${otherName}/auth/signin`);

  await openSettings(phone);
  await phone.press(/^Server/);
  await phone.fill({ 'Server address': server.address });
  await phone.press('Save');
  await answer(phone, 'Sign out');
  await expect(phone.button(`Server: ${new URL(server.address).host}`)).toBeVisible();
});

test('a password is changed in Settings, and the theme outlasts a restart', async ({ phone, owner }) => {
  await phone.signIn(owner);
  await openSettings(phone);
  await phone.choose('Dark');
  await phone.press('Change password');
  await phone.fill({ 'Current password': 'not-the-one', 'New password': 'ghee-at-noon' });
  await phone.press('Save');
  await expect(phone.text('This is not your current password.')).toBeVisible();
  await phone.fill({ 'Current password': PASSWORD });
  await phone.press('Save');
  await phone.press('Sign out');
  await answer(phone, 'Sign out');

  await expect(phone.button('Sign in')).toBeVisible();
  await phone.page.reload();
  await expect(phone.text('Dairy Management')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await phone.signIn(owner, 'ghee-at-noon');
  await expect(phone.button('Add your first supplier')).toBeVisible();
});

test('a login that is taken is refused under its field', async ({ phone, server }) => {
  const { login } = await new Account(server.address).signUp('Asha');
  await phone.open();
  await phone.press('Create an account');
  await phone.fill({ 'Your name': 'Meena', 'Phone or e-mail': login.toUpperCase(), Password: PASSWORD });
  await phone.press('Sign up');
  await expect(phone.text('already has an account')).toBeVisible();
  await phone.fill({ 'Phone or e-mail': freshLogin() });
  await phone.press('Sign up');
  await phone.press('Sign out');
  await answer(phone, 'Sign out');
  await expect(phone.field('Phone or e-mail')).toHaveValue('');
  await expect(phone.button('Sign in')).toBeVisible();
});

test('a session that the server has ended keeps its queue for the next sign-in', async ({ phone, owner }) => {
  await village(owner);
  await startShift(phone, owner);
  await phone.setOffline(true);
  await recordAll(phone, [1, '5'], [2, '6']);
  await owner.call('POST', '/auth/password', { password: PASSWORD, newPassword: 'ghee-at-noon' });
  await phone.setOffline(false);

  await expect(phone.text('Your session has ended. Your unsent entries are kept.')).toBeVisible();
  expect(await owner.list('/collections')).toEqual([]);
  await phone.signIn(owner, 'ghee-at-noon');
  await expectEntries(owner, [{ litres: '5.00' }, { litres: '6.00' }]);
});

test('on a shared phone nobody sees or sends another’s entries', async ({ phone, owner }) => {
  await village(owner);
  const [meena, suresh] = [await owner.staff('operator', 'Meena'), await owner.staff('operator', 'Suresh')];
  await startShift(phone, meena);
  await phone.setOffline(true);
  await recordAll(phone, [1, '5']);
  await openSettings(phone);
  await phone.press('Sign out');
  await expect(phone.text('1 change has not reached the server.')).toBeVisible();
  await answer(phone, 'Sign out anyway');
  await expect(phone.button('Sign in')).toBeVisible();
  await phone.setOffline(false);

  await phone.signIn(suresh);
  // He starts at his own first screen, and not in Settings where she left off.
  await expect(phone.button('Add collection')).toBeVisible();
  await recordAll(phone, [2, '6']);
  await expectEntries(owner, [{ litres: '6.00', enteredBy: suresh.memberId }]);
  await expect(phone.text('5 L')).toHaveCount(0);
  await openSync(phone);
  await expect(phone.text('All sent')).toBeVisible();
  await phone.press('Back');
  await phone.press('Sign out');
  await answer(phone, 'Sign out');

  await phone.signIn(meena);
  await expectEntries(owner, [{ litres: '5.00', enteredBy: meena.memberId }, { litres: '6.00' }]);
});
