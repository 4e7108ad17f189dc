import { dayOf, FIRST_DAY, packRows, addDays } from '@dairy/domain';
import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import { LowStockNotifier } from '@/src/hooks/useAlerts';
import { WorkContext } from '@/src/hooks/useSession';
import { LocalStore } from '@/src/offline/localStore';
import { localAlertChannel } from '@/src/platform/alerts';
import { deviceStorage } from '@/src/platform/storage';

const now = Date.parse('2027-01-06T06:00:00+05:30');
const today = dayOf(now);
const milk = {
  id: uuid(),
  deleted: false,
  rev: 1,
  name: 'Milk',
  unit: 'litre',
  active: true,
  archived: false,
  lowStockThreshold: 500,
  onHand: 600,
  alertArmed: true,
};
const alertOn = (date) => ({
  id: uuid(),
  deleted: false,
  productId: milk.id,
  date,
  at: now,
  onHand: 200,
  threshold: 500,
});

/** Storage is mocked with promises alone, so one turn of the event loop finishes all that they started. */
const settled = () => act(() => new Promise((resolve) => setTimeout(resolve)));
const notified = () => Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);

async function startApp() {
  const local = new LocalStore(deviceStorage, 'dairy/asha/gokul/', { memberId: 'asha', role: 'owner' }, () => now);
  await local.load();
  const { unmount } = render(
    <WorkContext value={{ local }}>
      <LowStockNotifier />
    </WorkContext>,
  );
  await settled();
  return {
    local,
    channel: localAlertChannel(() => local.state.getState().records),
    stop: unmount,
    async pull(alerts) {
      const { snapshot } = local.remote;
      const tables = { products: packRows('products', [milk]), alerts: packRows('alerts', alerts) };
      const page = { cursor: uuid(), floor: FIRST_DAY, more: false, restored: false, role: 'owner', now, tables };
      await local.remote.takePage(snapshot, { ...page, replace: snapshot.cursor === null });
      await settled();
    },
    async spill() {
      await local.save('adjustStock', { id: uuid(), productId: milk.id, change: '-4', reason: 'Spilled' });
      await settled();
    },
  };
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

test('an alert notifies once: not again for the server’s copy, or after a restart', async () => {
  const app = await startApp();
  await app.pull([]);
  await app.spill();
  expect(notified()).toEqual([{ title: 'Milk is low', body: 'Fell to 2 L. Low at 5 L.' }]);

  await app.local.remote.takeAnswers({ accepted: [{ id: app.local.state.getState().writes[0].id }], refused: [] });
  await app.pull(app.channel.list());
  app.stop();
  const again = await startApp();
  expect(again.channel.list()).toHaveLength(1);
  expect(notified()).toHaveLength(1);

  await again.pull([alertOn(today)]);
  expect(notified()).toHaveLength(2);
});

test('a new phone lists old alerts without notifying, and asks for nothing', async () => {
  const app = await startApp();
  await app.pull([alertOn(today)]);
  await app.pull([alertOn(addDays(today, -1))]);
  expect(app.channel.list()).toHaveLength(2);
  expect(notified()).toEqual([]);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('with permission denied, an alert is only listed', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const app = await startApp();
  await app.pull([]);
  expect(await app.channel.requestPermission()).toBe(false);
  await app.spill();
  expect(app.channel.list()).toMatchObject([{ productId: milk.id, onHand: 200 }]);
  expect(notified()).toEqual([]);
});

test('Android gets its channel before permission is asked', async () => {
  const { channel } = await startApp();
  expect(await channel.requestPermission()).toBe(true);
  const [asked] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  const channelsBefore = Notifications.setNotificationChannelAsync.mock.invocationCallOrder.filter((at) => at < asked);
  expect(channelsBefore).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('a phone that cannot notify at all answers no', async () => {
  Notifications.setNotificationHandler.mockImplementationOnce(() => {
    throw new Error('Not in Expo Go');
  });
  expect(await (await startApp()).channel.requestPermission()).toBe(false);
});
