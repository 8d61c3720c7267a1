import { formatMoney, getDepositRefund, type MinorUnits } from '@lintel/domain';

import { RowCard } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { useTranslate } from '@/hooks/useTranslate';

interface RefundCardProps {
  deposit: MinorUnits;
  /** Undefined while the typed deduction is invalid. */
  depositDeduction: MinorUnits | undefined;
}

function formatDeduction(amount: MinorUnits): string {
  return amount > 0 ? `− ${formatMoney(amount)}` : formatMoney(amount);
}

export function RefundCard({ deposit, depositDeduction }: RefundCardProps) {
  const t = useTranslate();
  const isKnown = depositDeduction !== undefined;
  return (
    <RowCard>
      <InfoRow label={t('checkIn.deposit')} value={formatMoney(deposit)} />
      <InfoRow label={t('moveOut.deduction')} value={isKnown ? formatDeduction(depositDeduction) : '–'} />
      <InfoRow
        label={t('moveOut.refund')}
        value={isKnown ? formatMoney(getDepositRefund({ deposit, depositDeduction })) : '–'}
        totalColor={isKnown ? 'success' : 'muted'}
      />
    </RowCard>
  );
}
