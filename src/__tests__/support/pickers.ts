import {fireEvent, screen} from '@testing-library/react-native';

/** Sets the DateField or TimeField labelled `label`. */
export function pickDateOrTime(label: string, value: string): void {
  fireEvent.press(screen.getByRole('button', {name: label}));
  fireEvent.changeText(screen.getByLabelText(/^Choose a (date|time)$/), value);
  fireEvent.press(screen.getByRole('button', {name: 'Done'}));
}

/** Sets the SelectField labelled `label` through the iOS picker wheel. */
export function pickOption(label: string, value: string): void {
  fireEvent.press(screen.getByRole('combobox', {name: label}));
  const wheel = screen.getByTestId('ios_picker');
  const items: {value: string}[] = wheel.props.items;
  const newIndex = items.findIndex(item => item.value === value);
  fireEvent(wheel, 'change', {nativeEvent: {newValue: value, newIndex}});
  fireEvent.press(screen.getByText('Done'));
}
