import type {TextLengthUnit} from '@core/api/generatedApi';
import {TEXT_COUNTER_THRESHOLD} from '../conversations.config';

export interface TextUsage {
  length: number;
  maxLength: number;
  isNearLimit: boolean;
  isOverLimit: boolean;
}

function countUtf8Bytes(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  if (codePoint < 0x80) {
    return 1;
  }
  if (codePoint < 0x800) {
    return 2;
  }
  return codePoint < 0x10000 ? 3 : 4;
}

/** Measures `text` as the server does: in code points or in UTF-8 bytes. */
export function measureText(
  text: string,
  maxLength: number,
  unit: TextLengthUnit,
): TextUsage {
  let length = 0;
  for (const character of text) {
    length += unit === 'bytes' ? countUtf8Bytes(character) : 1;
  }
  return {
    length,
    maxLength,
    isNearLimit: length >= maxLength * TEXT_COUNTER_THRESHOLD,
    isOverLimit: length > maxLength,
  };
}
