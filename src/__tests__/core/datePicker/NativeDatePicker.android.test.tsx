import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {NativeDatePicker} from '@core/datePicker/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

function StartTimePicker({onChange = jest.fn(), onClose = jest.fn()}) {
  return (
    <NativeDatePicker
      mode="time"
      value="10:00"
      accessibilityLabel="Start"
      onChange={onChange}
      onClose={onClose}
    />
  );
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
}

function confirmDialog(date: Date) {
  const event = {nativeEvent: {timestamp: date.getTime(), utcOffset: 0}};
  getDialogOptions().onValueChange?.(event, date);
}

beforeEach(() => jest.clearAllMocks());

it('opens a 24-hour dialog on the value', () => {
  render(<StartTimePicker />);

  expect(getDialogOptions()).toMatchObject({mode: 'time', is24Hour: true});
  expect(getDialogOptions().value.getHours()).toBe(10);
});

it('does not reset the dialog when its parent renders again', () => {
  render(<StartTimePicker />);

  screen.rerender(<StartTimePicker />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('reports the confirmed time to the latest onChange', () => {
  const onChange = jest.fn();
  render(<StartTimePicker />);
  screen.rerender(<StartTimePicker onChange={onChange} />);

  confirmDialog(new Date(2027, 0, 8, 14, 30));

  expect(onChange.mock.calls).toEqual([['14:30']]);
});

it('closes after a confirmation', () => {
  const onClose = jest.fn();
  render(<StartTimePicker onClose={onClose} />);

  confirmDialog(new Date(2027, 0, 8, 14, 30));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes when the dialog is dismissed', () => {
  const onClose = jest.fn();
  render(<StartTimePicker onClose={onClose} />);

  getDialogOptions().onDismiss?.();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('dismisses the dialog on unmount', () => {
  render(<StartTimePicker />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
