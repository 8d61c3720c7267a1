// A mask drops what does not fit, so each function masks only text that fits and returns other text as it is.
import { normalizeIdNumber, normalizeSymbols, parsePhone } from '@lintel/domain';
import { formatWithMask, type Mask } from 'react-native-mask-input';

function buildMask(template: string): Mask {
  return [...template].map((character) => (character === ' ' ? ' ' : /[\dX]/));
}

const MOBILE_NUMBER_MASK = buildMask('000 0000 0000');
const RESIDENT_ID_MASK = buildMask('000000 00000000 0000');

export function maskPhone(text: string): string {
  const [, mobileNumber] = /^\+86(1[3-9]\d{9})$/.exec(parsePhone(text) ?? '') ?? [];
  const digits = mobileNumber ?? normalizeSymbols(text);
  return /^1\d{0,10}$/.test(digits) ? formatWithMask({ text: digits, mask: MOBILE_NUMBER_MASK }).masked : text;
}

export function maskResidentId(text: string): string {
  const idNumber = normalizeIdNumber(text);
  return /^\d{0,17}[\dX]?$/.test(idNumber) ? formatWithMask({ text: idNumber, mask: RESIDENT_ID_MASK }).masked : text;
}
