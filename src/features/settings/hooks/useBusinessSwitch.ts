import {useState} from 'react';
import type {Business} from '@core/api/generatedApi';
import {useToast} from '@shared/components';
import {
  updateCachedBusiness,
  useAppDispatch,
  useBusiness,
  useErrorMessage,
  useIsOffline,
} from '@shared/hooks';

/** The state of a switch for `field`, which `sendRequest` stores on the server. */
export function useBusinessSwitch(
  field: 'agentPaused' | 'remindersEnabled',
  sendRequest: (value: boolean) => Promise<Business>,
) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const storedValue = useBusiness()[field];
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function saveValue(value: boolean) {
    setPendingValue(value);
    try {
      dispatch(updateCachedBusiness(await sendRequest(value)));
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
    setPendingValue(null);
  }

  return {
    value: pendingValue ?? storedValue,
    isDisabled: isOffline || pendingValue !== null,
    saveValue,
  };
}
