import { expect, jest, test } from '@jest/globals';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { useDashboardPoll, useDayFigures } from '@/src/hooks/useDashboard';
import { SessionContext, WorkContext } from '@/src/hooks/useSession';
import { LocalStore } from '@/src/offline/localStore';
import { deviceStorage } from '@/src/platform/storage';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const Form = () => null;

function openDashboard() {
  const local = new LocalStore(deviceStorage, `dairy/${uuid()}/`, { memberId: 'asha', role: 'owner' }, Date.now);
  const [call, syncNow, rendered] = [jest.fn(async () => ''), jest.fn(), jest.fn()];
  const navigation = createNavigationContainerRef();
  function Figures() {
    useDashboardPoll();
    rendered(useDayFigures('2027-01-06').activeItems);
    return null;
  }
  render(
    <SessionContext value={{ state: createStore(() => ({ client: { call } })) }}>
      <WorkContext value={{ local, syncNow }}>
        <QueryClientProvider client={new QueryClient()}>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator>
              <Stack.Screen name="Figures" component={Figures} />
              <Stack.Screen name="Form" component={Form} />
            </Stack.Navigator>
          </NavigationContainer>
        </QueryClientProvider>
      </WorkContext>
    </SessionContext>,
  );
  act(() => local.state.setState({ cursor: 'c1' }));
  const addProduct = () =>
    act(() => local.save('addProduct', { id: uuid(), name: 'Milk', unit: 'litre', lowStockThreshold: '0' }));
  return { call, syncNow, rendered, navigation, addProduct };
}

const nextPoll = () => act(() => jest.advanceTimersByTimeAsync(15_000));

test('an empty poll renders nothing, and one with news syncs', async () => {
  const { call, syncNow, rendered } = openDashboard();
  rendered.mockClear();
  await nextPoll();
  expect(call.mock.calls).toEqual([['GET', '/dashboard', expect.anything(), { query: { since: 'c1' } }]]);
  expect(syncNow).not.toHaveBeenCalled();
  expect(rendered).not.toHaveBeenCalled();
  call.mockResolvedValue({ litres: '10.00' });
  await nextPoll();
  expect(syncNow).toHaveBeenCalledTimes(1);
});

test('beneath a form it neither renders nor polls, and it catches up on return', async () => {
  const { call, rendered, navigation, addProduct } = openDashboard();
  await addProduct();
  expect(rendered).toHaveBeenLastCalledWith(1);
  await act(async () => navigation.navigate('Form'));
  rendered.mockClear();
  await addProduct();
  await nextPoll();
  expect(rendered).not.toHaveBeenCalled();
  expect(call).not.toHaveBeenCalled();
  await act(async () => navigation.goBack());
  expect(rendered).toHaveBeenLastCalledWith(2);
});
