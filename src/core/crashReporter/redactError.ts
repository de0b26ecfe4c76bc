const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

/**
 * Copies only the name and the stack frames of `thrownValue`. An error's message
 * can quote a client's text or phone, and no pattern recognizes free text.
 */
export function redactError(thrownValue: unknown): Error {
  if (!(thrownValue instanceof Error)) {
    return new Error(`A value of type ${typeof thrownValue} was thrown`);
  }

  const {name, message, stack = ''} = thrownValue;
  // The stack starts with the message, whose lines could resemble frames.
  const messageLineCount = message.split('\n').length;
  const frames = stack
    .split('\n')
    .slice(messageLineCount)
    .filter(line => STACK_FRAME_PATTERN.test(line));

  const redactedError = new Error(name);
  redactedError.stack = [name, ...frames].join('\n');
  return redactedError;
}
