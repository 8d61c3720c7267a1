import { normalizeSymbols } from './normalizeSymbols';

const CHECK_WEIGHTS = [7, 9, 10, 5, 8, 4, 2, 1, 6, 3, 7, 9, 10, 5, 8, 4, 2];
const CHECK_CHARACTERS = '10X98765432';

export function normalizeIdNumber(text: string): string {
  return normalizeSymbols(text).toUpperCase();
}

export function isResidentId(idNumber: string): boolean {
  return /^\d{17}[\dX]$/.test(idNumber);
}

/** Tests the GB 11643 check character. Issued cards with a wrong one exist, so this never blocks. */
export function hasWrongCheckCharacter(idNumber: string): boolean {
  if (!isResidentId(idNumber)) return false;
  const sum = CHECK_WEIGHTS.reduce((total, weight, index) => total + weight * Number(idNumber[index]), 0);
  return CHECK_CHARACTERS[sum % 11] !== idNumber[17];
}

export function getIdNumberLastFour(idNumber: string): string {
  return idNumber.slice(-4);
}
