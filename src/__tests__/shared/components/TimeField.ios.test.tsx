import {fireEvent, screen} from '@testing-library/react-native';

import {TimeField} from '@shared/components';

import {renderWithProviders} from '../../support';

it('discards a time that was not confirmed', async () => {
  const onChange = jest.fn();
  await renderWithProviders(
    <TimeField label="Start" value="10:00" onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('button', {name: 'Start'}));
  fireEvent.changeText(screen.getByLabelText('Choose a time'), '11:30');
  fireEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(onChange).not.toHaveBeenCalled();
});
