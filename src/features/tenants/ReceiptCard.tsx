import { formatMoney, getDepositRefund, type Tenancy } from '@lintel/domain';
import { router } from 'expo-router';

import { Banner } from '@/components/Banner';
import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useTranslate } from '@/hooks/useTranslate';

import { useLeaseEndText } from './useLeaseEndText';

/** Leads from a former tenant to the move-out receipt. */
export function ReceiptCard({ tenancy }: { tenancy: Tenancy }) {
  const t = useTranslate();
  const moveOutText = useLeaseEndText(tenancy);
  const openReceipt = () => router.push(`/receipt/${tenancy.id}`);
  return (
    <>
      {tenancy.hasUnmanagedAccess && (
        <Banner tone="danger" icon="warning" title={t('moveOut.outcome.oldKeys')} onPress={openReceipt} />
      )}
      <RowCard>
        <ListRow
          title={t('moveOut.receipt')}
          details={[moveOutText, t('tenants.refund', { amount: formatMoney(getDepositRefund(tenancy)) })]}
          leading={<IconTile icon="receipt" />}
          onPress={openReceipt}
        />
      </RowCard>
    </>
  );
}
