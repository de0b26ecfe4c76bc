import {Picker} from '@react-native-picker/picker';
import {fireEvent, screen, within} from '@testing-library/react-native';
import {Platform} from 'react-native';

/** Sets the DateField or TimeField labelled `label`. */
export function pickDateOrTime(label: string, value: string): void {
  fireEvent.press(screen.getByRole('button', {name: label}));
  fireEvent.changeText(screen.getByLabelText(/^Choose a (date|time)$/), value);
  // Android's dialog reports only a confirmed value.
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  }
}

function pickIosOption(label: string, value: string): void {
  fireEvent.press(screen.getByRole('combobox', {name: label}));
  const wheel = screen.getByTestId('ios_picker');
  const items: {value: string}[] = wheel.props.items;
  const newIndex = items.findIndex(item => item.value === value);
  fireEvent(wheel, 'change', {nativeEvent: {newValue: value, newIndex}});
  fireEvent.press(screen.getByText('Done'));
}

function pickAndroidOption(label: string, value: string): void {
  const field = within(screen.getByRole('combobox', {name: label}));
  // The native view receives only the labels, so the values come from the Picker's children.
  const items: {props: {value: string}}[] =
    field.UNSAFE_getByType(Picker).props.children;
  const position = items.findIndex(item => item.props.value === value);
  fireEvent(field.getByTestId('android_picker_headless'), 'select', {
    nativeEvent: {position},
  });
}

/** Sets the SelectField labelled `label`. */
export const pickOption =
  Platform.OS === 'ios' ? pickIosOption : pickAndroidOption;
