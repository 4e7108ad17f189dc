import { FIRST_DAY, startOfDay } from '@dairy/domain';
import { expect, jest, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { Keyboard, TextInput } from 'react-native';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { EntryForm } from '@/app/collection/form/EntryForm';
import { SessionContext, WorkContext } from '@/src/hooks/useSession';
import { LocalStore } from '@/src/offline/localStore';
import { storeWrite } from '@/src/offline/store/queue';
import { deviceStorage } from '@/src/platform/storage';
import { Clock } from '@/src/services/clock';

jest.useFakeTimers();
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: {},
  notificationAsync: jest.fn(async () => {}),
  NotificationFeedbackType: {},
}));

const Stack = createNativeStackNavigator();
const DAY = '2027-01-06';
const HOUR = 3_600_000;
const CARD = { milkType: 'cow', effectiveFrom: '2020-01-01', baseRate: '40', baseFat: '3.5', perFatPoint: '2' };

/** Two suppliers and a rate, on a phone whose disk and clock the test holds. */
async function newPhone() {
  const store = { ...deviceStorage, setItem: jest.fn(deviceStorage.setItem) };
  const time = { now: startOfDay(DAY) + 6 * HOUR };
  const clock = new Clock(store, () => time.now);
  const scope = `dairy/${uuid()}/`;
  const start = async () => {
    const local = new LocalStore(store, scope, { memberId: 'asha', role: 'owner' }, clock.now);
    await local.load();
    local.state.setState({ floor: FIRST_DAY });
    return local;
  };
  const local = await start();
  await local.save('addRateCard', { id: uuid(), ...CARD });
  const ram = uuid();
  await local.save('addSupplier', { id: ram, name: 'Ram', milkType: 'cow' });
  await local.save('addSupplier', { id: uuid(), name: 'Sita', milkType: 'cow' });

  async function open({ on = local, role = 'owner', params = {} } = {}) {
    render(
      <SessionContext value={{ clock, state: createStore(() => ({})) }}>
        <WorkContext value={{ local: on, role, business: { name: 'Gokul Dairy' } }}>
          <QueryClientProvider client={new QueryClient()}>
            <NavigationContainer initialState={{ index: 1, routes: [{ name: 'Home' }, { name: 'EntryForm', params }] }}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Home">{() => null}</Stack.Screen>
                <Stack.Screen name="EntryForm" component={EntryForm} />
              </Stack.Navigator>
            </NavigationContainer>
          </QueryClientProvider>
        </WorkContext>
      </SessionContext>,
    );
    await wait(0);
  }
  return { local, store, time, start, open, ram };
}

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const FIELDS = ['Supplier', 'Litres', 'Fat %', 'SNF %'];
const values = () => FIELDS.map((name) => screen.getByLabelText(name).props.value);
const entries = (local) => local.state.getState().records.all('collections');

async function type(...texts) {
  for (const [index, text] of texts.entries()) {
    fireEvent(screen.getByLabelText(FIELDS[index]), 'focus');
    fireEvent.changeText(screen.getByLabelText(FIELDS[index]), text);
    await act(async () => fireEvent(screen.getByLabelText(FIELDS[index]), 'submitEditing'));
  }
}

test('an entry that fails on a slow disk is set aside, and the next farmer’s digits stay', async () => {
  const { local, store, open } = await newPhone();
  await open();
  store.setItem.mockImplementationOnce(() => new Promise((_, reject) => setTimeout(reject, 200)));
  jest.clearAllMocks();
  await type('1', '5', '4.5', '8.5');
  await type('2', '6');
  await wait(200);
  expect(screen.getByText(/Still to save: 1 · Ram, 5 L\. Not saved/)).toBeTruthy();
  expect(values()).toEqual(['2', '6', '', '']);
  expect(impactAsync).not.toHaveBeenCalled();
  expect(notificationAsync).toHaveBeenCalledTimes(1);

  await press('Bring back');
  expect(values()).toEqual(['1', '5', '4.5', '8.5']);
  await press('Save');
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(entries(local)).toMatchObject([{ litres: 500, amount: 21_000 }]);
  await press('Bring back');
  expect(values()).toEqual(['2', '6', '', '']);
});

test('after midnight an operator’s half-typed entry can only move to the new day', async () => {
  const { local, time, open } = await newPhone();
  await open({ role: 'operator' });
  await type('1', '5', '4.5');
  time.now += 19 * HOUR;
  await type('1', '5', '4.5', '8.5');
  expect(entries(local)).toEqual([]);
  expect(screen.queryByText(/^Keep in/)).toBeNull();
  await press('Move to Morning, 7 Jan 2027');
  await press('Save');
  expect(entries(local)).toMatchObject([{ date: '2027-01-07', shift: 'morning', litres: 500 }]);
});

test('a half-typed edit survives a kill, still as an edit', async () => {
  const { open, start } = await newPhone();
  await open();
  await type('1', '5', '4.5', '8.5');
  await type('1', '8');
  await press('Edit existing entry');
  await wait(1000);
  screen.unmount();

  const restarted = await start();
  await open({ on: restarted });
  expect(values()).toEqual(['1', '8', '4.5', '8.5']);
  await press('Save');
  expect(entries(restarted)).toMatchObject([{ litres: 800, rev: 2 }]);
});

test('an edit keeps its card and milk type, and one that changes nothing is not saved', async () => {
  const { local, open, ram } = await newPhone();
  await open();
  await type('1', '5', '4.5', '8.5');
  await act(async () => {
    await local.save('addRateCard', { id: uuid(), ...CARD, baseRate: '50' });
    await local.save('editSupplier', { milkType: 'buffalo' }, { targetId: ram });
  });
  await type('1');
  await press('Edit existing entry');
  await press('Save');
  expect(entries(local)).toMatchObject([{ rev: 1 }]);

  await type('1', '6');
  await press('Edit existing entry');
  expect(screen.getByText('6 L × ₹42.00')).toBeTruthy();
  await press('Save');
  expect(entries(local)).toMatchObject([{ milkType: 'cow', amount: 25_200, rev: 2 }]);
});

test('an entry that somebody changed meanwhile is shown before it is replaced', async () => {
  const { local, open } = await newPhone();
  await open();
  await type('1', '5', '4.5', '8.5');
  await type('1', '6');
  await press('Edit existing entry');
  await act(() => local.save('editCollection', { litres: '7' }, { targetId: entries(local)[0].id }));
  await press('Save');
  expect(screen.getByText('Somebody else changed this first.')).toBeTruthy();
  expect(screen.getByText(/This replaces 7 L/)).toBeTruthy();
  await press('Save');
  expect(entries(local)).toMatchObject([{ litres: 600, rev: 3 }]);
});

/** Queues an evening entry of 5 L, as the server refused it. */
async function refusedEntry(local, supplierId) {
  const reading = { supplierId, date: DAY, shift: 'evening', litres: '5', fatPct: '4.5', snfPct: '8.5' };
  await local.save('addCollection', { id: uuid(), ...reading });
  const write = local.state.getState().writes.at(-1);
  const refusal = { status: 422, error: { code: 'future_date', message: 'Too soon.' } };
  await storeWrite(local.store, local.scope, { ...write, refusal });
  await local.load();
  return write;
}

const refusals = (local) => local.state.getState().writes.filter(({ refusal }) => refusal);

test('a refused entry is fixed at the rate that the farmer was told', async () => {
  const { local, open, ram } = await newPhone();
  const write = await refusedEntry(local, ram);
  await local.save('addRateCard', { id: uuid(), ...CARD, baseRate: '50' });
  await open({ params: { fixId: write.id } });
  expect(screen.getByText('Too soon.')).toBeTruthy();
  await press('Save');
  expect(entries(local)).toMatchObject([{ id: write.payload.id, shift: 'evening', rate: 4200 }]);
  expect(refusals(local)).toEqual([]);
});

test('a refused entry whose slot is taken is fixed as an edit of the other', async () => {
  const { local, open, ram } = await newPhone();
  const write = await refusedEntry(local, ram);
  const id = uuid();
  await local.save('addCollection', { ...write.payload, id, litres: '10' });
  await open({ params: { fixId: write.id } });
  expect(screen.getByText('was ₹420.00')).toBeTruthy();
  await press('Save');
  expect(entries(local)).toMatchObject([{ id, litres: 500, rev: 2 }]);
  expect(refusals(local)).toEqual([]);
});

test('the cursor is asked for only after the form is drawn', async () => {
  const { open } = await newPhone();
  TextInput.prototype.focus.mockClear();
  await open();
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  await wait(50);
  expect(TextInput.prototype.focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(['Supplier']);
});

test('a field selects what it holds when the cursor comes, and never the first digit typed in it', async () => {
  const { open } = await newPhone();
  await open();
  const field = () => screen.getByLabelText('Supplier');
  const selects = [field().props.selectTextOnFocus];
  for (const [event, value] of [['focus'], ['changeText', '1'], ['blur']]) {
    fireEvent(field(), event, value);
    selects.push(field().props.selectTextOnFocus);
  }
  expect(selects).toEqual([false, false, false, true]);
});

test('Save stays above a keyboard that was open before the form', async () => {
  const spies = [
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true),
    jest.spyOn(Keyboard, 'metrics').mockReturnValue({ screenY: 380 }),
  ];
  await (await newPhone()).open();
  fireEvent(screen.getByTestId('keyboard-room'), 'layout', { nativeEvent: { layout: { y: 0, height: 640 } } });
  expect(screen.getByTestId('keyboard-room')).toHaveStyle({ paddingBottom: 260 });
  for (const spy of spies) spy.mockRestore();
});
