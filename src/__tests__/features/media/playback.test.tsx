import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Media} from '@core/api/generatedApi';
import {setAppState} from '../../support';
import {getButton, pressButton} from '../../support/formControls';
import {renderMediaMessages} from './renderMedia';

const VOICE = {kind: 'audio', durationSec: 24} as const;

async function renderPlayingVoice(...otherMedia: Partial<Media>[]) {
  const {dependencies} = await renderMediaMessages(VOICE, ...otherMedia);
  fireEvent.press(screen.getAllByLabelText('Play voice message')[0]);
  const {playbacks} = dependencies.audioPlayer;
  const [playback] = playbacks;
  act(() =>
    playback.request.onProgress({positionMs: 7_000, durationMs: 24_000}),
  );
  return {playback, playbacks};
}

function getSeekBar() {
  return screen.getByLabelText('Playback position');
}

it('shows the duration before playing', async () => {
  await renderMediaMessages(VOICE);

  expect(screen.getByText(/^0:24 · /)).toBeOnTheScreen();
});

it('shows the position while playing', async () => {
  await renderPlayingVoice();

  expect(screen.getByText(/^0:07 · /)).toBeOnTheScreen();
});

it('resumes the same playback after a pause', async () => {
  const {playbacks} = await renderPlayingVoice();

  await pressButton('Pause voice message');
  await pressButton('Play voice message');

  expect(playbacks).toMatchObject([{state: 'playing'}]);
});

it('plays one message at a time', async () => {
  const {playbacks} = await renderPlayingVoice({...VOICE, id: 'media-2'});

  await pressButton('Play voice message');

  expect(playbacks).toMatchObject([{state: 'stopped'}, {state: 'playing'}]);
});

it('seeks to the touched point of the waveform', async () => {
  const {playback} = await renderPlayingVoice();
  fireEvent(getSeekBar(), 'layout', {nativeEvent: {layout: {width: 140}}});

  fireEvent(getSeekBar(), 'responderRelease', {nativeEvent: {locationX: 105}});

  expect(playback.positionMs).toBe(18_000);
});

it('seeks by 5 seconds with a screen reader', async () => {
  const {playback} = await renderPlayingVoice();

  fireEvent(getSeekBar(), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(playback.positionMs).toBe(12_000);
});

it('changes the speed', async () => {
  const {playback} = await renderPlayingVoice();

  await pressButton('Playback speed: 1×');

  expect(playback.rate).toBe(1.5);
  expect(getButton('Playback speed: 1.5×')).toBeOnTheScreen();
});

it('returns to the start at the end', async () => {
  const {playback} = await renderPlayingVoice();

  act(() => playback.request.onEnd());

  expect(getSeekBar()).toHaveAccessibilityValue({text: '0:00 of 0:24'});
});

it('pauses when the app leaves the foreground', async () => {
  const {playback} = await renderPlayingVoice();

  await setAppState('background');

  expect(playback.state).toBe('paused');
});

it('stops when the screen closes', async () => {
  const {playback} = await renderPlayingVoice();

  await pressButton('Back');

  expect(playback.state).toBe('stopped');
});

it('reports a playback failure', async () => {
  const {playback} = await renderPlayingVoice();

  act(() => playback.request.onError());

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t play it/);
});
