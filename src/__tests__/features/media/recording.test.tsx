import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, setAppState} from '../../support';
import {
  getButton,
  pressButton,
  renderResponses,
} from '../../support/formControls';
import {renderMediaComposer} from './renderMedia';

const START_X = 350;

async function fireMicrophoneEvent(eventName: string, pageX = START_X) {
  fireEvent(getButton(/^(Record a|Send) voice message$/), eventName, {
    nativeEvent: {pageX},
  });
  await renderResponses();
}

async function renderHeldRecording(durationMs: number) {
  const app = await renderMediaComposer();
  await fireMicrophoneEvent('responderGrant');
  await advanceTime(durationMs);
  return app;
}

function expectDraft(duration: string) {
  expect(screen.getByLabelText('Playback position')).toHaveAccessibilityValue({
    text: `0:00 of ${duration}`,
  });
  expect(getButton('Send voice message')).toBeOnTheScreen();
}

it('shows a timer while the microphone is held', async () => {
  await renderHeldRecording(6_000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:06');
});

it('sends the recording on release', async () => {
  const {uploads, getSentMessages} = await renderHeldRecording(6_000);

  await fireMicrophoneEvent('responderRelease');
  await uploads[0].respond();

  expect(getSentMessages()).toMatchObject([
    {kind: 'audio', mediaId: 'media-1'},
  ]);
});

it('discards the recording on a slide to the left', async () => {
  const {audioRecorder, fileSystem} = await renderHeldRecording(6_000);

  await fireMicrophoneEvent('responderMove', START_X - 120);
  await fireMicrophoneEvent('responderRelease');

  expect(audioRecorder.isRecording).toBe(false);
  expect(fileSystem.fileNames.size).toBe(0);
});

it('discards a recording shorter than half a second', async () => {
  const {fileSystem} = await renderHeldRecording(400);

  await fireMicrophoneEvent('responderRelease');

  expect(fileSystem.fileNames.size).toBe(0);
});

it('records hands-free after a tap, until it is stopped for review', async () => {
  await renderHeldRecording(0);
  await fireMicrophoneEvent('responderRelease');
  await advanceTime(8_000);

  await pressButton('Stop recording');

  expectDraft('0:08');
});

it.each(['accessibilityAction', 'accessibilityTap'])(
  "records and sends with a screen reader's %s",
  async eventName => {
    const {uploads} = await renderMediaComposer();

    await fireMicrophoneEvent(eventName);
    await advanceTime(3_000);
    await fireMicrophoneEvent(eventName);

    expect(uploads).toHaveLength(1);
  },
);

it('stops at 5 minutes and keeps the recording', async () => {
  await renderHeldRecording(310_000);

  expect(screen.getByText('Recording stopped at 5 minutes')).toBeOnTheScreen();
  expectDraft('5:00');
});

it('explains a denied microphone permission', async () => {
  const {permissions} = await renderMediaComposer();
  permissions.deniedPermissions.add('microphone');

  await fireMicrophoneEvent('responderGrant');

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
});

it('reports a recorder that does not start', async () => {
  const {audioRecorder, crashReporter} = await renderMediaComposer();
  jest.spyOn(crashReporter, 'recordError').mockImplementation();
  audioRecorder.isMicrophoneBusy = true;

  await fireMicrophoneEvent('responderGrant');

  expect(screen.getByText('Couldn’t record')).toBeOnTheScreen();
});

describe('an interrupted recording', () => {
  it('is kept when the system cancels the touch', async () => {
    await renderHeldRecording(6_000);

    await fireMicrophoneEvent('responderTerminate');

    expectDraft('0:06');
  });

  it('is kept through a call and a restart', async () => {
    const {restartApp} = await renderHeldRecording(6_000);

    await setAppState('inactive');
    await restartApp();
    await renderResponses();

    expectDraft('0:06');
  });

  it('keeps its file while it moves to the send queue', async () => {
    const {uploads, fileSystem} = await renderHeldRecording(6_000);
    await fireMicrophoneEvent('responderTerminate');

    await pressButton('Send voice message');

    expect(uploads).toHaveLength(1);
    expect(fileSystem.fileNames.size).toBe(1);
  });

  it('can be deleted', async () => {
    const {fileSystem} = await renderHeldRecording(6_000);
    await fireMicrophoneEvent('responderTerminate');

    await pressButton('Delete recording');
    await pressButton('Delete');

    expect(fileSystem.fileNames.size).toBe(0);
  });
});
