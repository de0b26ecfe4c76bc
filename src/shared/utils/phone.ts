import {parsePhoneNumberFromString} from 'libphonenumber-js/max';

/** Formats an E.164 `phone` as "+55 11 95550-0142". */
export function formatPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) {
    return phone;
  }
  // `formatInternational` replaces the hyphen of the national format with a space.
  const international = phoneNumber.formatInternational();
  return /-\d+$/.test(phoneNumber.formatNational())
    ? international.replace(/ (\d+)$/, '-$1')
    : international;
}
