import type {PlaybackRequest} from '@core/audio/AudioPlayer';
import {NitroAudioPlayer} from '@core/audio/NitroAudioPlayer';

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  addPlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
  startPlayer: jest.fn(),
  pausePlayer: jest.fn(),
  resumePlayer: jest.fn(),
  stopPlayer: jest.fn(),
  seekToPlayer: jest.fn(),
  setPlaybackSpeed: jest.fn(),
};

jest.mock('react-native-nitro-sound', () => ({createSound: () => mockSound}));

beforeEach(() => jest.clearAllMocks());

function flushCommands() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startPlayback(overrides: Partial<PlaybackRequest> = {}) {
  const request = {
    uri: 'https://baton.test/voice',
    positionMs: 0,
    rate: 1,
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  const playback = new NitroAudioPlayer().startPlayback(request);
  await flushCommands();
  return {playback, request};
}

it('starts at the requested position and rate', async () => {
  await startPlayback({positionMs: 4000, rate: 1.5});

  expect(mockSound.seekToPlayer).toHaveBeenCalledWith(4000);
  expect(mockSound.setPlaybackSpeed).toHaveBeenCalledWith(1.5);
});

it('reports progress', async () => {
  const {request} = await startPlayback();

  mockSound.addPlayBackListener.mock.lastCall[0]({
    currentPosition: 300,
    duration: 9000,
  });

  expect(request.onProgress).toHaveBeenCalledWith({
    positionMs: 300,
    durationMs: 9000,
  });
});

it('reports a file that does not load', async () => {
  mockSound.startPlayer.mockRejectedValueOnce(new Error('not found'));

  const {request} = await startPlayback();

  expect(request.onError).toHaveBeenCalled();
});

it('stops a loading player once it has started', async () => {
  mockSound.startPlayer.mockReturnValueOnce(
    new Promise<void>(resolve => setTimeout(resolve, 1000)),
  );
  const {playback} = await startPlayback();

  playback.stop();
  await flushCommands();
  expect(mockSound.stopPlayer).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1000);
  expect(mockSound.stopPlayer).toHaveBeenCalled();
});

it('applies a rate chosen during a pause only on resume', async () => {
  const {playback} = await startPlayback();

  playback.pause();
  playback.setRate(2);
  await flushCommands();
  expect(mockSound.setPlaybackSpeed).not.toHaveBeenCalledWith(2);

  playback.resume();
  await flushCommands();
  expect(mockSound.setPlaybackSpeed).toHaveBeenCalledWith(2);
});

it('ignores an end event that arrives after a stop', async () => {
  const {playback, request} = await startPlayback();

  playback.stop();
  mockSound.addPlaybackEndListener.mock.lastCall[0]();

  expect(request.onEnd).not.toHaveBeenCalled();
});
