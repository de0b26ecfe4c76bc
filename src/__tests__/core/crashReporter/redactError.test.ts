import {redactError} from '@core/crashReporter/redactError';

const HERMES_FRAMES = [
  '    at parse (native)',
  '    at sendMessage (address at index.android.bundle:1:482113)',
].join('\n');

function buildError(message: string) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n${HERMES_FRAMES}`;
  return error;
}

it('replaces the message with the error name', () => {
  const error = buildError('Invalid phone +5531988124455');

  expect(redactError(error).message).toBe('TypeError');
});

it('keeps only the name and the frames of the stack', () => {
  const error = buildError('Invalid phone +5531988124455');

  expect(redactError(error).stack).toBe(`TypeError\n${HERMES_FRAMES}`);
});

it('removes a line of the message that resembles a frame', () => {
  const error = buildError('Marina arrives\n    at the clinic:10:30');

  expect(redactError(error).stack).toBe(`TypeError\n${HERMES_FRAMES}`);
});

it('drops custom properties', () => {
  const error = Object.assign(buildError('Rejected'), {text: 'Até amanhã!'});

  expect(redactError(error)).not.toHaveProperty('text');
});

it('reports only the type of a value that is not an Error', () => {
  expect(redactError('Até amanhã!').message).toBe(
    'A value of type string was thrown',
  );
});
