/** Simulates the operating system through the mocked native modules. */

import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {act} from '@testing-library/react-native';
import {
  AppState,
  DeviceEventEmitter,
  Linking,
  type AppStateStatus,
} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';
import type {Language} from '@shared/i18n';

interface DeviceOptions {
  language: Language;
  initialUrl: string | null;
}

export function mockDevice({language, initialUrl}: DeviceOptions): void {
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`appState.${type}`, listener),
    );
  jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
    const subscription = DeviceEventEmitter.addListener('network', listener);
    return () => subscription.remove();
  });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(type, listener),
    );
  jest
    .mocked(findBestLanguageTag)
    .mockReturnValue({languageTag: language, isRTL: false});
}

/** Advances the fake clock and renders the resulting updates. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  await act(async () => DeviceEventEmitter.emit('appState.change', status));
}

export async function emitNetworkState(isConnected: boolean): Promise<void> {
  const state: Partial<NetInfoState> = {isConnected};
  await act(async () => DeviceEventEmitter.emit('network', state));
}

export async function openLink(url: string): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('url', {url}));
}
