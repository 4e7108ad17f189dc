import { expect, jest, test } from '@jest/globals';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Button, confirm, DayField, Page, PickerField, RangeField, Sheet, TextField } from '@/components';
import { DialogHost } from '@/components/DialogHost';
import { TapShield } from '@/components/TapShield';
import { palettes } from '@/constants/tokens';
import { pickDay } from './support/calendar';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a double tap saves once, and the button works again afterwards', async () => {
  let finish;
  const save = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  render(<Button label="Save" onPress={save} />);
  const button = screen.getByRole('button', { name: 'Save' });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(save).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();
  await act(async () => finish());
  press('Save');
  expect(save).toHaveBeenCalledTimes(2);
});

test('a second tap that was aimed before the shield was drawn does nothing, unlike one elsewhere or later', async () => {
  const undo = jest.fn();
  render(
    <>
      <Button label="Undo" onPress={undo} />
      <TapShield />
    </>,
  );
  const tapAt = (pageX) => {
    fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX, pageY: 600 } });
    return undo.mock.calls.length;
  };
  expect([100, 120, 200].map(tapAt)).toEqual([1, 1, 2]);
  await waitFor(() => expect(screen.UNSAFE_getByType(TapShield).children.length).toBe(0));
  expect(tapAt(200)).toBe(3);
});

test('a field is named by its label, submits on Enter, and shows its error in place of its help', () => {
  const submit = jest.fn();
  render(
    <TextField
      label="Litres"
      kind="decimal"
      value=""
      onChange={jest.fn()}
      onSubmit={submit}
      help="Up to 2,000"
      error="Enter litres"
    />,
  );
  fireEvent(screen.getByLabelText('Litres'), 'submitEditing');
  expect(submit).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('alert')).toHaveTextContent('Enter litres');
  expect(screen.queryByText('Up to 2,000')).toBeNull();
});

test.each(['00:00', '23:59'])('a day picked at %s is that day, far from India', (time) => {
  const change = jest.fn();
  render(<DayField label="Date" value="2027-01-06" max="2027-01-06" onChange={change} />);
  expect(screen.getByText('6 Jan 2027')).toBeOnTheScreen();
  const calendar = pickDay('Date', '2027-01-01', time);
  expect([calendar.value.getDate(), calendar.maximumDate.getDate()]).toEqual([6, 6]);
  expect(change).toHaveBeenCalledWith('2027-01-01');
});

test('a range never runs backwards', () => {
  const change = jest.fn();
  render(<RangeField today="2027-01-06" value={{ from: '2027-01-01', to: '2027-01-10' }} onChange={change} />);
  expect(screen.getByRole('radio', { name: '1–10' })).toBeChecked();
  pickDay('From', '2027-01-15');
  expect(change).toHaveBeenLastCalledWith({ from: '2027-01-15', to: '2027-01-15' });
  pickDay('To', '2026-12-20');
  expect(change).toHaveBeenLastCalledWith({ from: '2026-12-20', to: '2026-12-20' });
});

test('a picker searches, and offers to add what it cannot find', async () => {
  const [change, add] = [jest.fn(), jest.fn()];
  const options = [
    { value: 'a', title: 'Ramesh Patil', detail: 'Wadgaon' },
    { value: 'b', title: 'सुनीता देवी', detail: 'Shirur' },
  ];
  render(<PickerField label="Supplier" options={options} onChange={change} onAdd={add} />);
  press('Supplier');
  fireEvent.changeText(screen.getByLabelText('Search'), 'shirur');
  fireEvent.press(await screen.findByText('सुनीता देवी'));
  expect(change).toHaveBeenCalledWith('b');
  press('Supplier');
  fireEvent.changeText(screen.getByLabelText('Search'), 'Gopal ');
  fireEvent.press(await screen.findByText('Add “Gopal”'));
  expect(add).toHaveBeenCalledWith('Gopal');
});

test('a picker finds an archived name however its nukta is typed, and restores it', async () => {
  const [change, restore] = [jest.fn(), jest.fn(async () => true)];
  const options = [{ value: 'a', title: '\u095bाकिर होटल', restore }];
  render(<PickerField label="Customer" options={options} onChange={change} />);
  press('Customer');
  fireEvent.changeText(screen.getByLabelText('Search'), 'जाकिर');
  const archived = await screen.findByText('Archived. Press to restore.');
  await act(async () => fireEvent.press(archived));
  expect([restore.mock.calls.length, change.mock.calls]).toEqual([1, [['a']]]);
});

test('questions are asked one at a time, and once, with a sheet open', async () => {
  render(
    <>
      <DialogHost />
      <Sheet open title="Entry" onClose={jest.fn()} />
    </>,
  );
  let answers;
  act(() => {
    answers = Promise.all(
      ['Delete', 'Archive'].map((verb) => confirm({ title: `${verb}?`, message: 'Ramesh', confirmLabel: verb })),
    );
  });
  expect(screen.queryByText('Archive?')).toBeNull();
  press('Delete');
  press('Cancel');
  expect(await answers).toEqual([true, false]);
});

test("Back shows on a pushed page, and not on a tab's first page", async () => {
  const [Tabs, Stack] = [createBottomTabNavigator(), createNativeStackNavigator()];
  const List = ({ navigation }) => (
    <Page title="List" fab={{ label: 'Add', onPress: () => navigation.navigate('Form') }} />
  );
  const Form = () => <Page title="Form" />;
  const Second = () => (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="List" component={List} />
      <Stack.Screen name="Form" component={Form} />
    </Stack.Navigator>
  );
  render(
    <NavigationContainer>
      <Tabs.Navigator initialRouteName="Second" screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="First" component={Form} />
        <Tabs.Screen name="Second" component={Second} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  await screen.findByText('List');
  expect(screen.queryByLabelText('Back')).toBeNull();
  press('Add');
  press('Back');
  expect(screen.queryByText('Form')).toBeNull();
});

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(['light', 'dark'])('text keeps a contrast of 4.5 in %s mode', (mode) => {
  const grounds = ['page', 'tile', 'raised', 'dangerTile'];
  const inks = { text: grounds, muted: grounds, danger: grounds, onFill: ['action', 'danger'] };
  const pairs = Object.entries(inks).flatMap(([ink, under]) => under.map((ground) => [ink, ground]));
  const weak = pairs.filter((pair) => {
    const levels = pair.map((name) => luminance(palettes[mode][name]) + 0.05);
    return Math.max(...levels) / Math.min(...levels) < 4.5;
  });
  expect(weak).toEqual([]);
});
