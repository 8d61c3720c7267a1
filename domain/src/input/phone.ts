// The default metadata checks only a number's length, and would accept a mobile number with digits missing.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { normalizeSymbols } from './normalizeSymbols';

const DEFAULT_REGION = 'CN';

/** Returns the number in E.164, or null when `text` is not a valid phone number. */
export function parsePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(normalizeSymbols(text), DEFAULT_REGION);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number for display, with the country code only where it is foreign. */
export function formatPhone(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return phoneNumber.country === DEFAULT_REGION ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}
