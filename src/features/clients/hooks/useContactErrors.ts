import {useTranslation} from 'react-i18next';

import {CLIENT_LIMITS} from '../clients.config';
import {
  validateContact,
  type Contact,
  type PhoneRules,
} from '../services/contactInput';

/** Returns the translated error of each invalid field. */
export function useContactErrors(
  contact: Contact,
  rules: PhoneRules,
): Partial<Contact> {
  const {t} = useTranslation('clients');
  const {name, phone} = validateContact(contact, rules);
  return {
    name: name && t(`validation.${name}`, CLIENT_LIMITS),
    phone: phone && t(`validation.${phone}`),
  };
}
