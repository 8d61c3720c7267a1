import type { RowAddress } from '@lintel/domain';
import type { TFunction } from 'i18next';

export function formatRowAddress(
  t: TFunction,
  { sheetName, rowNumber }: RowAddress,
  hasSeveralSheets: boolean,
): string {
  return hasSeveralSheets ? t('ledger.sheetRow', { sheetName, rowNumber }) : t('ledger.row', { rowNumber });
}
