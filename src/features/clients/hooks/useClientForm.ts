import {useState} from 'react';

import {getApiError} from '@core/api/apiError';
import {
  useUpdateClientMutation,
  type ClientRecord,
  type ClientSummary,
} from '@core/api/generatedApi';
import {
  useAppDispatch,
  useBusiness,
  useErrorMessage,
  useFormatters,
} from '@shared/hooks';

import {cacheClientRecord} from '../services/clientCache';
import {
  buildClientUpdate,
  type ClientFormValues,
} from '../services/clientUpdate';
import {useContactErrors} from './useContactErrors';

export function useClientForm(client: ClientRecord, onSaved: () => void) {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const {formatPhone} = useFormatters();
  const {country} = useBusiness();
  const [updateClient, request] = useUpdateClientMutation();
  const [initialValues] = useState<ClientFormValues>({
    name: client.name,
    phone: client.phone ? formatPhone(client.phone) : '',
    note: client.note ?? '',
  });
  const [values, setValues] = useState(initialValues);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const rules = {
    country,
    storedPhone: client.phone,
    isPhoneOptional: client.phone === null,
  };
  const update = buildClientUpdate(values, initialValues, rules);
  const contactErrors = useContactErrors(values, rules);
  // A channel profile can have a one-letter name, which must not block other edits.
  const nameError = 'name' in update ? contactErrors.name : undefined;

  const apiError = getApiError(request.error);
  const phoneOwner =
    apiError?.code === 'phone_in_use'
      ? (apiError.details.client as ClientSummary)
      : undefined;
  const isPhoneRejected =
    Boolean(phoneOwner) || apiError?.code === 'invalid_phone';
  const phoneError = isPhoneRejected
    ? getErrorMessage(request.error)
    : contactErrors.phone;

  const changeValues = (changes: Partial<ClientFormValues>) => {
    setValues(current => ({...current, ...changes}));
    if (request.isError) {
      request.reset();
    }
  };

  const saveClient = async () => {
    setWasSubmitted(true);
    if (nameError || contactErrors.phone) {
      return;
    }
    const {data} = await updateClient({
      clientId: client.id,
      clientUpdate: update,
    });
    if (data) {
      dispatch(cacheClientRecord(data));
      onSaved();
    }
  };

  return {
    values,
    update,
    fieldErrors: wasSubmitted ? {name: nameError, phone: phoneError} : {},
    saveError: isPhoneRejected ? undefined : request.error,
    phoneOwner,
    isSaving: request.isLoading,
    changeValues,
    saveClient,
  };
}
