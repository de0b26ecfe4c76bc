import {fireEvent, screen} from '@testing-library/react-native';
import {AccountSettingsScreen} from '@features/settings';
import {renderScreen} from '../../support';
import {renderResponses} from '../../support/formControls';
import type {EnvironmentOptions} from '../../support/testEnvironment';

export function renderSettings(options?: EnvironmentOptions) {
  return renderScreen('Settings', AccountSettingsScreen, undefined, options);
}

export function getSwitch(name: string) {
  return screen.getByRole('switch', {name});
}

export async function toggleSwitch(name: string): Promise<void> {
  fireEvent(getSwitch(name), 'valueChange', !getSwitch(name).props.value);
  await renderResponses();
}
