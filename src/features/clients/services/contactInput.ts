import {
  isValidPhoneNumber,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/max';

import {CLIENT_LIMITS} from '../clients.config';

const PUNCTUATION = /[^\p{L}\p{N}+]/gu;
const BRAZILIAN_MOBILE_WITHOUT_NINTH_DIGIT = /^(\+55[1-9]{2})([6-9]\d{7})$/;
const MEXICAN_MOBILE_WITH_PREFIX = /^\+521(\d{10})$/;

export interface Contact {
  name: string;
  phone: string;
}

export interface PhoneRules {
  country: string;
  /** Accepted as it is: a phone that came from a channel can fail validation. */
  storedPhone?: string | null;
  isPhoneOptional?: boolean;
}

export interface ContactErrors {
  name?: 'nameRequired' | 'nameLength';
  phone?: 'phoneRequired' | 'phoneInvalid';
}

/** Converts the retired Brazilian and Mexican forms, which staff copy from WhatsApp. */
function canonicalizePhone(phone: string): string {
  return phone
    .replace(
      BRAZILIAN_MOBILE_WITHOUT_NINTH_DIGIT,
      (_match, prefix, number) => `${prefix}9${number}`,
    )
    .replace(MEXICAN_MOBILE_WITH_PREFIX, '+52$1');
}

/** Returns the E.164 form of `text` as dialed in `country`, or null if it is not valid. */
export function parseTypedPhone(
  text: string,
  {country, storedPhone}: PhoneRules,
): string | null {
  const dialableText = text.replace(PUNCTUATION, '');
  const phoneNumber = parsePhoneNumberFromString(dialableText, {
    defaultCountry: country as CountryCode,
    extract: false,
  });
  const phone = canonicalizePhone(phoneNumber?.number ?? dialableText);
  return phone === storedPhone || isValidPhoneNumber(phone) ? phone : null;
}

export function validateContact(
  {name, phone}: Contact,
  rules: PhoneRules,
): ContactErrors {
  const errors: ContactErrors = {};

  // The server counts code points, not UTF-16 units.
  const nameLength = [...name.trim()].length;
  if (nameLength === 0) {
    errors.name = 'nameRequired';
  } else if (
    nameLength < CLIENT_LIMITS.minNameLength ||
    nameLength > CLIENT_LIMITS.maxNameLength
  ) {
    errors.name = 'nameLength';
  }

  const hasPhone = phone.trim() !== '';
  if (!hasPhone && !rules.isPhoneOptional) {
    errors.phone = 'phoneRequired';
  } else if (hasPhone && parseTypedPhone(phone, rules) === null) {
    errors.phone = 'phoneInvalid';
  }
  return errors;
}

/** Returns the trimmed name and the E.164 phone, or null unless both are valid. */
export function parseContact(
  contact: Contact,
  rules: PhoneRules,
): Contact | null {
  const phone = parseTypedPhone(contact.phone, rules);
  return phone === null || validateContact(contact, rules).name
    ? null
    : {name: contact.name.trim(), phone};
}
