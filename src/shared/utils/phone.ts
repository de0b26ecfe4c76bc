import {parsePhoneNumberFromString} from 'libphonenumber-js/max';

/** Formats an E.164 `phone`, omitting the calling code when it belongs to `country`. */
export function formatPhone(phone: string, country: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) {
    return phone;
  }
  return phoneNumber.country === country
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}
