import type {Credentials} from '@core/api/generatedApi';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

/** Keys of `validation` in auth.json. */
export interface CredentialErrors {
  email?: 'emailRequired' | 'emailInvalid';
  password?: 'passwordRequired';
}

export function validateEmail(email: string): CredentialErrors['email'] {
  if (email.trim() === '') {
    return 'emailRequired';
  }
  return EMAIL_PATTERN.test(email.trim()) ? undefined : 'emailInvalid';
}

export function validateCredentials({
  email,
  password,
}: Credentials): CredentialErrors {
  return {
    email: validateEmail(email),
    password: password === '' ? 'passwordRequired' : undefined,
  };
}
