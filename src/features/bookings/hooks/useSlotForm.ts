import {useState} from 'react';

import type {Slot} from '../services/slot';

interface SaveRequest {
  error?: unknown;
  isLoading: boolean;
  reset(): void;
}

/** The state that New booking and Reschedule share. `request` is the mutation that saves the slot. */
export function useSlotForm(initialSlot: Slot, request: SaveRequest) {
  const [slot, setSlot] = useState(initialSlot);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const clearError = () => {
    if (request.error) {
      request.reset();
    }
  };

  const changeSlot = (changes: Partial<Slot>) => {
    setSlot(current => ({...current, ...changes}));
    clearError();
  };

  /** Shows the validation errors, and returns the slot if it is complete. */
  const validateSlot = () => {
    setWasSubmitted(true);
    return slot.startTime === null
      ? null
      : {...slot, startTime: slot.startTime};
  };

  return {
    slot,
    wasSubmitted,
    error: request.error,
    isSaving: request.isLoading,
    changeSlot,
    clearError,
    validateSlot,
  };
}

export type SlotForm = ReturnType<typeof useSlotForm>;

/** Resolves to the error of the request, if it fails. */
export type SaveSlot = (options: {
  allowOutsideHours: boolean;
}) => Promise<unknown>;
