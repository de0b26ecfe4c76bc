import {act, fireEvent, screen} from '@testing-library/react-native';

import {SelectField} from '@shared/components';

import {renderWithProviders} from '../../support';

function openWheel() {
  fireEvent.press(screen.getByRole('combobox', {name: 'Professional'}));
}

function renderField() {
  return renderWithProviders(
    <SelectField
      label="Professional"
      options={[{value: 'paula', label: 'Paula'}]}
      value="paula"
      onChange={jest.fn()}
    />,
  );
}

it('closes the wheel when another screen opens', async () => {
  const {navigation} = await renderField();
  openWheel();

  act(() => navigation.navigate('Settings'));

  expect(
    screen.queryByTestId('ios_picker', {includeHiddenElements: true}),
  ).toBeNull();
});

it('opens the wheel again after going back', async () => {
  const {navigation} = await renderField();
  openWheel();
  act(() => navigation.navigate('Settings'));
  act(() => navigation.goBack());

  openWheel();

  expect(screen.getByTestId('ios_picker')).toBeOnTheScreen();
});
