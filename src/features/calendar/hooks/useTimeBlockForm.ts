import {useRef, useState} from 'react';

import {useCreateTimeBlockMutation} from '@core/api/generatedApi';
import {useAppDispatch} from '@shared/hooks';

import {cacheTimeBlock} from '../services/calendarCache';
import {
  buildInitialValues,
  buildTimeBlockInput,
  validateTimeBlock,
} from '../services/timeBlockForm';
import type {
  TimeBlockFormValues,
  TimeBlockPrefill,
} from '../services/timeBlockForm';

export function useTimeBlockForm(
  prefill: TimeBlockPrefill,
  onSaved: (start: TimeBlockPrefill) => void,
) {
  const dispatch = useAppDispatch();
  const [
    createTimeBlock,
    {error: saveError, isLoading: isSaving, reset: resetRequest},
  ] = useCreateTimeBlockMutation();
  const [values, setValues] = useState(() => buildInitialValues(prefill));
  // A ref, so that a keystroke does not re-render the form.
  const noteRef = useRef('');
  const errors = validateTimeBlock(values);

  const changeValues = (nextValues: TimeBlockFormValues) => {
    setValues(nextValues);
    if (saveError) {
      resetRequest();
    }
  };

  const saveTimeBlock = async () => {
    if (Object.keys(errors).length > 0) {
      return;
    }
    const {data: timeBlock} = await createTimeBlock({
      timeBlockInput: buildTimeBlockInput(values, noteRef.current),
    });
    if (timeBlock) {
      dispatch(cacheTimeBlock(timeBlock));
      onSaved(values);
    }
  };

  return {
    values,
    noteRef,
    errors,
    saveError,
    isSaving,
    changeValues,
    clearSaveError: resetRequest,
    saveTimeBlock,
  };
}
