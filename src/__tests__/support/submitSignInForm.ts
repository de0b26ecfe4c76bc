import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from './device';

export async function submitSignInForm(
  email = 'ana@aurora.example',
  password = 'correct horse',
): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));
  await advanceTime(0);
}
