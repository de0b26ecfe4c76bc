import {fireEvent, render, screen} from '@testing-library/react-native';
import {NativeDatePicker} from '@core/datePicker/NativeDatePicker';

function renderPicker(onChange = jest.fn()) {
  render(
    <NativeDatePicker
      mode="date"
      value="2027-01-11"
      minimumDate="2027-01-08"
      accessibilityLabel="Date"
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  return screen.getByLabelText('Date');
}

it("passes its dates as midnight in the device's timezone", () => {
  const picker = renderPicker();

  expect(picker.props).toMatchObject({
    date: new Date(2027, 0, 11).getTime(),
    minimumDate: new Date(2027, 0, 8).getTime(),
  });
});

it('reports the selected date', () => {
  const onChange = jest.fn();
  const picker = renderPicker(onChange);

  fireEvent(picker, 'change', {
    nativeEvent: {timestamp: new Date(2027, 1, 1).getTime()},
  });

  expect(onChange.mock.calls).toEqual([['2027-02-01']]);
});
