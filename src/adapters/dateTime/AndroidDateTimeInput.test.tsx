import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDateTimeInput } from './AndroidDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

const VALUE = new Date('2027-06-15T09:00:00Z');
const MAXIMUM_DATE = new Date('2027-12-31T00:00:00Z');

function openDialog() {
  const onChange = jest.fn();
  render(
    <AndroidDateTimeInput
      mode="date"
      value={VALUE}
      valueText="15 Jun"
      accessibilityLabel="Date"
      maximumDate={MAXIMUM_DATE}
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Date, 15 Jun' }));
  return { onChange, dialogOptions: jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0] };
}

test("opens the dialog with the phone's first weekday and clock format", () => {
  expect(openDialog().dialogOptions).toEqual({
    mode: 'date',
    value: VALUE,
    maximumDate: MAXIMUM_DATE,
    firstDayOfWeek: 1,
    is24Hour: true,
    onValueChange: expect.any(Function),
  });
});

test('reports the selected date', () => {
  const { onChange, dialogOptions } = openDialog();

  dialogOptions.onValueChange({}, MAXIMUM_DATE);

  expect(onChange).toHaveBeenCalledWith(MAXIMUM_DATE);
});
