import {unlink} from '@dr.pogodin/react-native-fs';
import {Sound} from 'react-native-nitro-sound';
import {NitroAudioRecorder} from '@core/audio/NitroAudioRecorder';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  unlink: jest.fn(),
}));
jest.mock('react-native-nitro-sound', () => ({
  Sound: {
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
  },
}));

const sound = jest.mocked(Sound);
const recorder = new NitroAudioRecorder();

it('records in mono to a path in the cache, with metering', async () => {
  await recorder.startRecording(jest.fn());

  expect(sound.startRecorder).toHaveBeenLastCalledWith(
    '/cache/recording.m4a',
    expect.objectContaining({AudioChannels: 1}),
    true,
  );
});

it.each([
  [-160, 0],
  [-25, 0.5],
  [3, 1],
])('reports %d dB as the level %d', async (currentMetering, level) => {
  const onProgress = jest.fn();
  await recorder.startRecording(onProgress);

  sound.addRecordBackListener.mock.lastCall?.[0]({
    currentPosition: 1200,
    currentMetering,
  });

  expect(onProgress).toHaveBeenCalledWith({durationMs: 1200, level});
});

it('returns the recording as audio/mp4', async () => {
  sound.stopRecorder.mockResolvedValueOnce('file:///cache/recording.m4a');

  expect(await recorder.stopRecording()).toEqual({
    uri: 'file:///cache/recording.m4a',
    mimeType: 'audio/mp4',
  });
});

it('deletes a discarded recording even if the recorder rejects the stop', async () => {
  sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));

  await recorder.discardRecording();

  expect(unlink).toHaveBeenCalledWith('/cache/recording.m4a');
});
