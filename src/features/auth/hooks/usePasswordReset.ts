import {useState} from 'react';
import {useRequestPasswordResetMutation} from '@core/api/generatedApi';
import {
  validateEmail,
  type CredentialErrors,
} from '../services/validateCredentials';

export function usePasswordReset() {
  const [fieldError, setFieldError] = useState<CredentialErrors['email']>();
  const [requestPasswordReset, {error, isLoading, isSuccess, reset}] =
    useRequestPasswordResetMutation();

  const submitEmail = (email: string) => {
    const validationError = validateEmail(email);
    setFieldError(validationError);
    if (!validationError && !isLoading) {
      requestPasswordReset({passwordResetRequest: {email: email.trim()}});
    }
  };

  return {
    fieldError,
    requestError: error,
    isSubmitting: isLoading,
    isSent: isSuccess,
    submitEmail,
    resetRequest: reset,
  };
}
