import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Opens a date field and picks a day, as the system's calendar would. Returns what the calendar was given. */
export function pickDay(label, day, time = '12:00') {
  fireEvent.press(screen.getByRole('button', { name: label }));
  const calendar = (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
  act(() => calendar.onValueChange({}, new Date(`${day}T${time}:00`)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  return calendar;
}
