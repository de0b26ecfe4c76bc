import {nanoid} from '@reduxjs/toolkit';
import {useRef} from 'react';

/** Gives repeated submissions of the same content one key, so a lost response causes no duplicate. */
export function useIdempotencyKey() {
  const lastSubmission = useRef<{content: string; key: string} | null>(null);

  return {
    getKey(content: string): string {
      if (lastSubmission.current?.content !== content) {
        lastSubmission.current = {content, key: nanoid()};
      }
      return lastSubmission.current.key;
    },
    /** Call after a success, so that the same content can be submitted again. */
    resetKey(): void {
      lastSubmission.current = null;
    },
  };
}
