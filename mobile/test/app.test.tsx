import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { writeInviteLink } from '@/src/auth/inviteLink';
import { openInvite } from '@/src/hooks/useInvite';
import { Account, PASSWORD } from '../../e2e/support/api';
import { Shop } from '../../e2e/support/shop';
import {
  enter,
  eventually,
  expectOnServer,
  fill,
  newPhone,
  open,
  openCounter,
  phoneOf,
  press,
  record,
  see,
} from './support/app';
import { SERVER } from './support/network';

async function dairy() {
  const owner = await Account.owner(SERVER);
  await owner.rateCard();
  return { owner, ram: await owner.supplier('Ram Patil', { number: 1 }) };
}

test('an entry made offline outlasts a restart, guards its slot, and reaches the server once', async () => {
  const { owner } = await dairy();
  const phone = await phoneOf(await owner.staff('operator', 'Meena'));
  phone.network.mode = 'offline';
  await openCounter();
  await record('1', '5');
  await see('waiting to sync');

  phone.restart();
  await openCounter();
  await fill({ Supplier: '1' });
  await enter('Supplier');
  expect(await screen.findByTestId('duplicate-guard')).toHaveTextContent(/5 L/);
  await press('Back');

  await press('waiting to sync');
  await see('The server cannot be reached.');
  phone.network.mode = 'refusing';
  await press('Sync now');
  await see('The server is busy or has a fault.');
  expect(await owner.list('/collections')).toEqual([]);

  phone.network.mode = 'slow';
  await press('Sync now');
  await see('The server took too long to answer.');
  await see('1 waiting');
  phone.network.mode = 'online';
  await press('Sync now');
  await see('All sent');
  await expectOnServer(owner, [{ litres: '5.00', amount: '210.00', rev: 1 }]);
});

test('an entry in conflict is recorded by itself once the one that held its slot is deleted', async () => {
  const { owner, ram } = await dairy();
  const phone = await phoneOf(await owner.staff('operator', 'Meena'));
  phone.network.mode = 'offline';
  await openCounter();
  await record('1', '5');
  const theirs = await owner.entry(ram);
  await press('waiting to sync');
  phone.network.mode = 'online';
  await press('Sync now');
  await see('Asha');

  await owner.call('DELETE', `/collections/${theirs.id}`);
  const idle = () => eventually(() => expect(screen.getByLabelText('Sync now')).not.toBeBusy());
  await idle();
  await press('Sync now');
  await expectOnServer(owner, [{ litres: '5.00', rev: 1 }]);
});

test('storage that cannot be read at the start is said so, and is never taken for a sign-out', async () => {
  const phone = await phoneOf(await Account.owner(SERVER));
  const read = AsyncStorage.multiGet.getMockImplementation();
  AsyncStorage.multiGet.mockImplementation((keys) =>
    keys.includes('dairy/identity') ? Promise.reject(new Error('The disk is failing.')) : read(keys),
  );
  try {
    phone.restart();
    await see('The phone’s storage cannot be read');
  } finally {
    AsyncStorage.multiGet.mockImplementation(read);
  }
  await press('Try again');
  await press('More');
  await open('Settings');
  await see('Asha');
});

async function openInviteTo(owner, { login }, role) {
  const { code } = await owner.call('POST', '/invites', { login, name: 'Meena', role });
  const to = (await owner.call('GET', '/me')).business.id;
  await act(async () => openInvite(writeInviteLink({ address: SERVER, to, name: 'Meena', login, code })));
}

test('an invite’s link works on a phone that has not yet heard of the removal before it', async () => {
  const { owner } = await dairy();
  const meena = await owner.staff('operator', 'Meena');
  await phoneOf(meena);
  await owner.call('DELETE', `/members/${meena.memberId}`);
  await openInviteTo(owner, meena, 'delivery');
  await press('Join');
  await see('My route');
});

test('somebody who is invited, and mistypes the password of their account, is told just that', async () => {
  const { owner } = await dairy();
  await newPhone();
  await openInviteTo(owner, await new Account(SERVER).signUp('Meena'), 'operator');
  await fill({ Password: 'not the one' });
  await press('Join');
  await see('Wrong phone, e-mail or password.');
  await fill({ Password: PASSWORD });
  await press('Join');
  await openCounter();
});

test('a counter sale names the product whose quantity is wrong', async () => {
  const { owner } = await dairy();
  for (const name of ['Curd', 'Milk']) await new Shop(owner).product(name, { stock: '9' });
  await phoneOf(owner);
  await press('Sales');
  await press('Counter sale');
  await fill({ 'Quantity of Milk': '1', 'Quantity of Curd': '1.234' });
  await press('Cash');
  await see('Curd · Quantity can have at most 2 decimals.');
});
