// What a browser cannot reach: the whole app on a phone's own modules, against the real server behind an HTTPS proxy.
import { link, startProxy } from '../support/https';
import { showDay } from '@dairy/domain';
import { afterAll, beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as Notifications from 'expo-notifications';
import { printAsync, printToFileAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Platform, Share } from 'react-native';
import { thisDevice } from '@/src/auth/phone';
import { pickFile } from '@/src/platform/files';
import { sharePdf } from '@/src/platform/print';
import { onWake } from '@/src/platform/wake';
import { Account, daysAgo, freshLogin, PASSWORD, today } from '../../../e2e/support/api';
import {
  enter,
  eventually,
  expectOnServer,
  fill,
  newPhone,
  open,
  openCounter,
  press,
  record,
  see,
  signIn,
} from '../support/app';
import { pickDay } from '../support/calendar';
import { SERVER } from '../support/network';

const isIos = Platform.OS === 'ios';
const { transport } = thisDevice();

let proxy;
beforeAll(async () => void (proxy = await startProxy(SERVER)));
afterAll(() => void proxy.stop());
beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(link, { isUp: true, trustsCertificate: true });
  proxy.seen.length = 0;
});

/** A dairy with a rate and one supplier, on its owner's phone. */
async function ownersPhone() {
  const owner = await Account.owner(SERVER);
  await owner.rateCard();
  await owner.supplier('Ram', { number: 1, phone: '+91 91234-56789' });
  const phone = await newPhone({ defaultAddress: proxy.address, transport });
  await signIn(owner);
  return { owner, phone };
}

const tellNetwork = (isConnected) =>
  NetInfo.addEventListener.mock.calls.forEach(([hear]) => hear({ isConnected, type: isConnected ? 'wifi' : 'none' }));
const tellAppState = (state) =>
  AppState.addEventListener.mock.calls.forEach(([event, hear]) => event === 'change' && hear(state));

test('a new owner goes from the server’s address to a report that is shared and printed', async () => {
  await newPhone({ defaultAddress: '', transport });
  await fill({ 'Server address': '192.168.1.20:4000' });
  await see('an installed app blocks it');
  await fill({ 'Server address': proxy.address });
  await press('Continue');
  await press('Create an account');
  await fill({ 'Your name': 'Asha', 'Phone or e-mail': freshLogin(), Password: PASSWORD });
  link.trustsCertificate = false;
  await press('Sign up');
  await see('The server cannot be reached.');
  expect(proxy.seen).toEqual([]);
  link.trustsCertificate = true;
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
  const a4 = { html: expect.stringMatching(/Gokul Dairy.*लक्ष्मी त्रिपाठी.*420\.00/s), width: 595, height: 842 };
  await press('Share');
  await eventually(() => expect(shareAsync).toHaveBeenCalled());
  expect(printToFileAsync.mock.lastCall).toMatchObject([a4]);
  expect(shareAsync.mock.lastCall).toMatchObject([expect.stringMatching(/\.pdf$/), { mimeType: 'application/pdf' }]);
  await press('CSV');
  await eventually(() => expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: 'text/csv' }));

  // Closing the dialog is no failure, though iOS reports it as one.
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE', message: 'Closed.' });
  await press('Export PDF');
  expect(printAsync.mock.lastCall).toMatchObject([a4]);
  expect(screen.queryByText(/Not exported/)).toBeNull();
  printAsync.mockRejectedValueOnce(new Error('No printer.'));
  await press('Export PDF');
  await see('Not exported. No printer.');
});

test('tokens live only in the secure store, where a failed read is no sign-out', async () => {
  const { owner, phone } = await ownersPhone();
  const [key, stored] = SecureStore.setItemAsync.mock.lastCall;
  const { accessToken, refreshToken } = JSON.parse(stored);
  const plainStorage = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect([accessToken, refreshToken].filter((token) => plainStorage.includes(token))).toEqual([]);
  expect(proxy.seen.at(-1).headers.authorization).toBe(`Bearer ${accessToken}`);

  const read = SecureStore.getItemAsync.getMockImplementation();
  SecureStore.getItemAsync.mockRejectedValue(new Error('The keystore is locked.'));
  try {
    phone.restart();
    await openCounter();
    await record('1', '5');
    await press('waiting to sync');
    await see('The phone keeps trying.');
  } finally {
    SecureStore.getItemAsync.mockImplementation(read);
  }
  await press('Sync now');
  await expectOnServer(owner, [{ litres: '5.00' }]);

  await press('More');
  await open('Settings');
  await press('Sign out');
  await see('Sign out?');
  await press('Sign out');
  await eventually(async () => expect(await SecureStore.getItemAsync(key)).toBeNull());
});

test('an entry is typed on the number pad alone, dated from the calendar, and its slip goes to the printer and by SMS', async () => {
  const { owner } = await ownersPhone();
  await openCounter();
  const calendar = pickDay('Date', daysAgo(1), '23:59');
  expect(calendar.maximumDate.getDate()).toBe(Number(today().slice(8)));
  await see(showDay(daysAgo(1)));

  // An iPhone's pad has a return key only if the field names one. A comma is what some pads have for the point.
  const keys = [
    ['Supplier', '1', 'numeric', 'next'],
    ['Litres', '5,5', 'decimal', 'next'],
    ['Fat %', '४.५', 'decimal', 'next'],
    ['SNF %', '8.5', 'decimal', 'done'],
  ];
  for (const [label, typed, inputMode, returnKeyType] of keys) {
    expect(screen.getByLabelText(label).props).toMatchObject({ inputMode, returnKeyType, submitBehavior: 'submit' });
    await fill({ [label]: typed });
    await enter(label);
  }
  await expectOnServer(owner, [{ date: daysAgo(1), litres: '5.50', fatPct: '4.5', amount: '231.00' }]);

  await press('Print slip');
  expect(printAsync.mock.lastCall).toMatchObject([{ width: 164, html: expect.stringContaining('₹231') }]);
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press('Send slip by SMS');
  const [address, message] = openURL.mock.lastCall[0].split('body=');
  expect(address).toBe(isIos ? 'sms:+919123456789&' : 'sms:+919123456789?');
  expect(decodeURIComponent(message)).toMatch(/^Gokul Dairy\n1 · Ram · Vadod\n.*: 5\.5 L · ₹231\.00$/s);
});

test('an invite goes to the share sheet, and its link, pasted on another phone, leads to the counter', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await ownersPhone();
  await press('More');
  await open('Team');
  await press('Invite a member');
  await fill({ Name: 'Meena', 'Phone or e-mail': freshLogin() });
  await press('Get a code');
  await press('Share');
  const [invite] = /https:\S+/.exec(share.mock.lastCall[0].message);

  screen.unmount();
  await newPhone({ defaultAddress: '', transport });
  await fill({ 'Server address': invite });
  await press('Continue');
  await fill({ Password: PASSWORD });
  await press('Join');
  await openCounter();
  await record('1', '5');
  await see('₹210.00');
});

test('waking sends what waits at once, and a long push goes compressed', async () => {
  const { owner } = await ownersPhone();
  await owner.createAll(
    '/suppliers',
    [2, 3, 4, 5, 6].map((number) => ({ name: `Farmer ${number}`, number, milkType: 'cow' })),
  );
  const pushes = () => proxy.seen.filter(({ url }) => url.startsWith('/sync/push'));
  // With long timers stopped, neither a retry nor the poll can stand in for the waking.
  const realTimeout = setTimeout;
  globalThis.setTimeout = (job, delay, ...rest) =>
    realTimeout(delay >= 1000 && delay <= 15_000 ? () => {} : job, delay, ...rest).unref();
  try {
    await act(async () => tellAppState('active'));
    await openCounter();
    await fill({ Supplier: '6' });
    await see('Farmer 6');
    link.isUp = false;
    tellNetwork(false);
    for (const number of '123456') await record(number, '5');
    await see('waiting to sync');
    expect(pushes()).toEqual([]);

    link.isUp = true;
    await act(async () => tellNetwork(true));
    await expectOnServer(owner, Array(6).fill({ amount: '210.00' }));
    expect(pushes()).toMatchObject([{ headers: { 'body-encoding': 'gzip' } }]);
  } finally {
    globalThis.setTimeout = realTimeout;
  }
});

test('waking follows a reconnect and a return to the front, and nothing else', () => {
  const woke = jest.fn();
  onWake(woke);
  [true, true, false].forEach(tellNetwork);
  tellAppState('background');
  expect(woke).not.toHaveBeenCalled();
  tellNetwork(true);
  tellAppState('active');
  expect(woke).toHaveBeenCalledTimes(2);
});

test('low stock is only listed until notifications are allowed, and then notifies', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  const { owner } = await ownersPhone();
  async function runLow(name) {
    const { id: productId } = await owner.create('/products', { name, unit: 'litre', lowStockThreshold: '5' });
    for (const change of ['6', '-4']) await owner.create('/stock/adjust', { productId, change, reason: 'Counted' });
    await act(async () => tellAppState('active'));
    await see(`${name} is low`);
  }
  await press('Alerts');
  await runLow('Curd');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  Notifications.setNotificationHandler.mockImplementationOnce(() => {
    throw new Error('Not in Expo Go');
  });
  await press('Turn on');
  await see('Allow notifications for this app in the phone’s settings.');
  Notifications.setNotificationChannelAsync.mockClear();
  await press('Turn on');
  // Android does not ask until there is a channel.
  const [asked] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  const channels = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channels.map((made) => made < asked)).toEqual(isIos ? [] : [true]);

  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await runLow('Milk');
  const content = { title: 'Milk is low', body: 'Fell to 2 L. Low at 5 L.' };
  const trigger = isIos ? null : { channelId: 'low-stock' };
  await eventually(() =>
    expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([[{ content, trigger }]]),
  );
});

test('a PDF has margins on iOS too, and its name cannot leave the cache folder', async () => {
  await sharePdf({ html: '<p>420.00</p>', fileName: '../Ramesh s/o Gopal.pdf' });
  expect(printToFileAsync.mock.lastCall[0].margins).toEqual({ top: 40, right: 37, bottom: 45, left: 37 });
  expect(shareAsync.mock.lastCall[0]).toBe('cache/-Ramesh s-o Gopal.pdf');
});

test('a picked file is read up to the limit and refused past it', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'suppliers.csv', uri: 'cache/copy' }] });
  expect(Buffer.from((await pickFile()).bytes).toString()).toBe('name,village');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'film.mp4', uri: 'cache/large' }] });
  await expect(pickFile()).rejects.toThrow('The limit is 5 MB.');
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
