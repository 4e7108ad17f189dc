import { expect, jest, test } from '@jest/globals';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { v4 as uuid } from 'uuid';
import { useDayFigures } from '@/src/hooks/useDashboard';
import { WorkContext } from '@/src/hooks/useSession';
import { LocalStore } from '@/src/offline/localStore';
import { deviceStorage } from '@/src/platform/storage';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const Form = () => null;

function openDashboard() {
  const local = new LocalStore(deviceStorage, `dairy/${uuid()}/`, { memberId: 'asha', role: 'owner' }, Date.now);
  const rendered = jest.fn();
  const navigation = createNavigationContainerRef();
  function Figures() {
    rendered(useDayFigures('2027-01-06').activeItems);
    return null;
  }
  render(
    <WorkContext value={{ local }}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Figures" component={Figures} />
          <Stack.Screen name="Form" component={Form} />
        </Stack.Navigator>
      </NavigationContainer>
    </WorkContext>,
  );
  act(() => local.state.setState({ cursor: 'c1' }));
  const addProduct = () =>
    act(() => local.save('addProduct', { id: uuid(), name: 'Milk', unit: 'litre', lowStockThreshold: '0' }));
  return { rendered, navigation, addProduct };
}

test('beneath a form it does not render, and it catches up on return', async () => {
  const { rendered, navigation, addProduct } = openDashboard();
  await addProduct();
  expect(rendered).toHaveBeenLastCalledWith(1);
  await act(async () => navigation.navigate('Form'));
  rendered.mockClear();
  await addProduct();
  expect(rendered).not.toHaveBeenCalled();
  await act(async () => navigation.goBack());
  expect(rendered).toHaveBeenLastCalledWith(2);
});
