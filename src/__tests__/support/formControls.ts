import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime} from './device';

// RTK Query notifies its subscribers on the next animation frame.
const RESPONSE_RENDER_DELAY_MS = 50;

export function renderResponses(): Promise<void> {
  return advanceTime(RESPONSE_RENDER_DELAY_MS);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', {name});
}

/** Presses a button and renders the responses to the requests that it causes. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', {name}));
  await renderResponses();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await renderResponses();
}
