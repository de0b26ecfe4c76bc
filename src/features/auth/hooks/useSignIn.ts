import {useState} from 'react';
import type {Credentials} from '@core/api/generatedApi';
import {useAppDispatch, useLanguage} from '@shared/hooks';
import type {AppThunk} from '@shared/types';
import {signIn, signInWithBrowser} from '../services/sessionThunks';
import {
  validateCredentials,
  type CredentialErrors,
} from '../services/validateCredentials';

type SignInMethod = 'password' | 'browser';

export function useSignIn() {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [fieldErrors, setFieldErrors] = useState<CredentialErrors>({});
  const [requestError, setRequestError] = useState<unknown>();
  const [pendingMethod, setPendingMethod] = useState<SignInMethod>();

  const runSignIn = async (
    method: SignInMethod,
    thunk: AppThunk<Promise<void>>,
  ) => {
    if (pendingMethod) {
      return;
    }
    setRequestError(undefined);
    setPendingMethod(method);
    try {
      await dispatch(thunk);
    } catch (error) {
      setRequestError(error);
    } finally {
      setPendingMethod(undefined);
    }
  };

  const submitCredentials = ({email, password}: Credentials) => {
    const errors = validateCredentials({email, password});
    setFieldErrors(errors);
    if (!errors.email && !errors.password) {
      runSignIn('password', signIn({email: email.trim(), password}));
    }
  };

  const openHostedLogin = () => {
    setFieldErrors({});
    runSignIn('browser', signInWithBrowser(language));
  };

  return {
    fieldErrors,
    requestError,
    pendingMethod,
    submitCredentials,
    openHostedLogin,
  };
}
