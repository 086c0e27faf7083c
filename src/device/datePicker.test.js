import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const RANGE = { value: null, minimumDate: '2027-01-12', maximumDate: '2027-01-25' };

test.each([0, 23])('returns the local calendar date of a choice at hour %d', async (hour) => {
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
    onValueChange({}, new Date(2027, 0, 14, hour, 30)),
  );

  expect(await datePicker.open(RANGE)).toBe('2027-01-14');
});

test('returns null when the dialog is dismissed', async () => {
  DateTimePickerAndroid.open.mockImplementation(({ onDismiss }) => onDismiss());

  expect(await datePicker.open(RANGE)).toBeNull();
});

test('opens on the minimum date when there is no value', () => {
  DateTimePickerAndroid.open.mockReset();

  datePicker.open(RANGE);

  expect(DateTimePickerAndroid.open.mock.lastCall[0].value).toEqual(new Date(2027, 0, 12));
});
