import { beforeEach, expect } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/app/App';
import { thisDevice } from '@/src/auth/phone';
import { PASSWORD } from '../../../e2e/support/api';
import { fetchOverHttp, Network, SERVER } from './network';

globalThis.fetch = fetchOverHttp;
// The query cache's clean-up timers would keep Jest waiting for a minute after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// The app syncs in the background, so its screens change between a test's steps as well as in them.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

// With a cold cache, Babel transforms each screen as it is first drawn.
const patience = { timeout: 60_000 };

export const see = async (text) => (await screen.findAllByText(text, { exact: false }, patience))[0];
export const eventually = (check) => waitFor(check, patience);

/** Controls are found by label, which is far quicker than by role. Screens out of sight are passed over. */
async function fire(label, event, value?) {
  const control = (await screen.findAllByLabelText(label, {}, patience)).at(-1);
  await act(async () => void fireEvent(control, event, value));
}

export const press = (label) => fire(label, 'press');

/** A row, which is named by its words. */
export async function open(text) {
  const row = await see(text);
  await act(async () => void fireEvent.press(row));
}

export async function fill(fields) {
  for (const [label, value] of Object.entries(fields)) await fire(label, 'changeText', value);
}

export const enter = (label) => fire(label, 'submitEditing');

/** The whole app on a phone with empty storage. All but the network is the app's own platform code, over its mocks. */
export async function newPhone(device = {}) {
  await AsyncStorage.clear();
  const network = new Network();
  const own = { ...thisDevice(), transport: network.transport, defaultAddress: SERVER, ...device };
  const start = () => render(<App device={own} />);
  start();
  return {
    network,
    restart() {
      screen.unmount();
      start();
    },
  };
}

/** Ends when the phone has had its first page. */
export async function signIn({ login }) {
  await fill({ 'Phone or e-mail': login, Password: PASSWORD });
  await press('Sign in');
  await eventually(async () => {
    if (!(await AsyncStorage.getAllKeys()).some((key) => key.endsWith('/status'))) throw new Error('No sync yet.');
  });
}

export async function phoneOf(account) {
  const phone = await newPhone();
  await signIn(account);
  return phone;
}

export const expectOnServer = (owner, entries) =>
  eventually(async () => expect(await owner.list('/collections')).toMatchObject(entries));

export async function openCounter() {
  await press('Add collection');
  await press('Morning');
}

export async function record(supplier, litres) {
  await fill({ Supplier: supplier });
  await enter('Supplier');
  await fill({ Litres: litres, 'Fat %': '4.5', 'SNF %': '8.5' });
  await press('Save');
}
