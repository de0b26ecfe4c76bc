import {useState} from 'react';
import type {Credentials} from '@core/api/generatedApi';
import {useAppDispatch} from '@shared/hooks';
import {signIn} from '../services/sessionThunks';
import {
  validateCredentials,
  type CredentialErrors,
} from '../services/validateCredentials';

export function useSignIn() {
  const dispatch = useAppDispatch();
  const [fieldErrors, setFieldErrors] = useState<CredentialErrors>({});
  const [requestError, setRequestError] = useState<unknown>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  const submitCredentials = async ({email, password}: Credentials) => {
    const errors = validateCredentials({email, password});
    setFieldErrors(errors);
    if (errors.email || errors.password || isSubmitting) {
      return;
    }

    setRequestError(undefined);
    setIsSubmitting(true);
    try {
      await dispatch(signIn({email: email.trim(), password}));
    } catch (error) {
      setRequestError(error);
    } finally {
      setIsSubmitting(false);
    }
  };

  return {fieldErrors, requestError, isSubmitting, submitCredentials};
}
