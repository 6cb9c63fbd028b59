import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SystemDatePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<SystemDatePicker value="2027-01-07" language="ro" accentColor="#000" {...handlers} />);
  return { ...handlers, nativeProps: DateTimePicker.mock.lastCall[0] };
}

test('opens on the given calendar date', () => {
  expect(renderPicker().nativeProps.value).toEqual(new Date(2027, 0, 7, 12));
});

test('reports the chosen local date', () => {
  const { nativeProps, onChange } = renderPicker();
  nativeProps.onValueChange({}, new Date(2027, 2, 1, 0, 30));
  expect(onChange).toHaveBeenCalledWith('2027-03-01');
});

test('closes after a choice on Android only', () => {
  const { nativeProps, onClose } = renderPicker();
  nativeProps.onValueChange({}, new Date());
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
