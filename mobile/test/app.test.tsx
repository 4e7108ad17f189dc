import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { getItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Account, freshLogin, PASSWORD } from '../../e2e/support/api';
import { enter, eventually, fill, newPhone, open, openCounter, phoneOf, press, record, see } from './support/app';
import { SERVER } from './support/network';

async function dairy() {
  const owner = await Account.owner(SERVER);
  await owner.rateCard();
  return { owner, ram: await owner.supplier('Ram Patil', { number: 1 }) };
}

const expectOnServer = (owner, entries) =>
  eventually(async () => expect(await owner.list('/collections')).toMatchObject(entries));

test('a new owner goes from the server’s address to a shared report', async () => {
  await newPhone('');
  await fill({ 'Server address': SERVER.replace('http://', '') });
  await see('an installed app blocks it');
  await press('Continue');
  await press('Create an account');
  await fill({ 'Your name': 'Asha', 'Phone or e-mail': freshLogin(), Password: PASSWORD });
  await press('Sign up');
  await fill({ 'Business name': 'Gokul Dairy', City: 'Anand' });
  await press('Create business');

  await open('Add your first supplier');
  await fill({ Name: 'लक्ष्मी त्रिपाठी' });
  await press('Save');
  await open('Set a milk rate');
  await fill({ 'Base rate': '40', 'Base fat %': '3.5', 'Rate per fat point': '2' });
  await press('Save');
  await openCounter();
  await record('1', '10');
  await see('₹420.00');
  await press('Back');

  await press('Collection');
  await press('Report');
  await press('Share');
  await eventually(() => expect(shareAsync).toHaveBeenCalled());
  expect(printToFileAsync.mock.lastCall[0].html).toMatch(/Gokul Dairy.*लक्ष्मी त्रिपाठी.*420\.00/s);
  expect(shareAsync.mock.lastCall).toEqual([
    expect.stringMatching(/\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  ]);
});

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

test('a keychain that cannot be read is no sign-out', async () => {
  const { owner } = await dairy();
  const phone = await phoneOf(owner);
  const read = getItemAsync.getMockImplementation();
  getItemAsync.mockRejectedValue(new Error('The keystore is locked.'));
  try {
    phone.restart();
    await openCounter();
    await record('1', '5');
    await press('waiting to sync');
    await see('The phone keeps trying.');
  } finally {
    getItemAsync.mockImplementation(read);
  }
  await press('Sync now');
  await expectOnServer(owner, [{ litres: '5.00' }]);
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
