import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { IosDateTimeInput } from './IosDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const VALUE = new Date('2027-06-15T09:00:00Z');
const MAXIMUM_DATE = new Date('2027-12-31T00:00:00Z');

function renderInput() {
  const onChange = jest.fn();
  render(
    <IosDateTimeInput
      mode="date"
      value={VALUE}
      valueText="15 Jun"
      accessibilityLabel="Date"
      maximumDate={MAXIMUM_DATE}
      onChange={onChange}
    />,
  );
  return { onChange, pickerProps: jest.mocked(DateTimePicker).mock.lastCall[0] };
}

test("shows the compact picker in the app's colors", () => {
  expect(renderInput().pickerProps).toEqual({
    display: 'compact',
    mode: 'date',
    value: VALUE,
    maximumDate: MAXIMUM_DATE,
    accessibilityLabel: 'Date',
    accentColor: '#1F4D3A',
    themeVariant: 'light',
    onValueChange: expect.any(Function),
  });
});

test('reports the selected date', () => {
  const { onChange, pickerProps } = renderInput();

  pickerProps.onValueChange({}, MAXIMUM_DATE);

  expect(onChange).toHaveBeenCalledWith(MAXIMUM_DATE);
});
