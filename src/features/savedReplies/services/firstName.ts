import {CHANNEL_PRESENTATION} from '@shared/constants';
import {getShortName} from '@shared/utils/personNames';
import {FIRST_NAME_VARIABLE} from '../savedReplies.config';

const WORD_PATTERN = /\p{L}[\p{L}\p{M}'’-]*/gu;

/** Returns '' for a client who is known only by a phone, a username or the channel. */
function getFirstName(clientName: string): string {
  const isPlaceholder =
    clientName.startsWith('@') ||
    Object.values(CHANNEL_PRESENTATION).some(channel =>
      clientName.includes(channel.name),
    );
  // The short name is an optional honorific followed by the first name.
  const words = getShortName(clientName).match(WORD_PATTERN);
  return isPlaceholder ? '' : (words?.at(-1) ?? '');
}

/** Without a first name, "Hi, {firstName}!" becomes "Hi!". */
export function fillFirstName(text: string, clientName: string): string {
  const firstName = getFirstName(clientName);
  const parts = text.split(FIRST_NAME_VARIABLE);
  if (firstName !== '') {
    return parts.join(firstName);
  }
  return parts
    .reduce((result, part) => result.replace(/[, ]+$/, '') + part)
    .replace(/^[, ]+/, '');
}
