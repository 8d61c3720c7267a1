import { formatMoney, getDepositRefund, type Tenancy } from '@lintel/domain';

import { useFormatters } from '@/hooks/useFormatters';
import { formatRoomAddress, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTenant } from '@/hooks/useTenancy';
import { useTranslate } from '@/hooks/useTranslate';
import { replaceNoBreakSpaces } from '@/i18n/replaceNoBreakSpaces';

/** The receipt's facts as rows for the screen, and the whole receipt as a message. */
export function useReceiptText(tenancy: Tenancy) {
  const t = useTranslate();
  const { formatDate, formatDateRange } = useFormatters();
  const tenantName = useTenant(tenancy)?.name;
  const location = useRoomLocation(tenancy.roomId);
  const roomAddress = location && formatRoomAddress(location);
  const detailRows = [
    { label: t('checkIn.lease'), value: formatDateRange(tenancy) },
    { label: t('moveOut.date'), value: tenancy.movedOutAt ? formatDate(tenancy.movedOutAt) : '' },
    { label: t('checkIn.meterNote'), value: tenancy.checkInMeterNote ?? '' },
    { label: t('moveOut.meterNote'), value: tenancy.meterNote ?? '' },
    { label: t('moveOut.reason'), value: tenancy.deductionReason ?? '' },
  ].filter(({ value }) => value !== '');
  const messageLines = [
    { label: t('checkIn.tenant'), value: tenantName },
    { label: t('rooms.room'), value: roomAddress },
    ...detailRows,
    { label: t('checkIn.deposit'), value: formatMoney(tenancy.deposit) },
    { label: t('moveOut.deduction'), value: formatMoney(tenancy.depositDeduction) },
    { label: t('moveOut.refund'), value: formatMoney(getDepositRefund(tenancy)) },
  ].map((row) => t('moveOut.receiptLine', row));
  const message = replaceNoBreakSpaces([t('moveOut.receipt'), ...messageLines].join('\n'));

  return { tenantName, roomAddress, detailRows, message };
}
