import { useLocalSearchParams } from 'expo-router';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useToast } from '@/components/providers/ToastProvider';
import { useFormatters } from '@/hooks/useFormatters';
import { useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

import { RenewalForm } from './RenewalForm';

export function RenewalScreen() {
  const t = useTranslate();
  const { formatDate } = useFormatters();
  const { tenancyId } = useLocalSearchParams<{ tenancyId: string }>();
  const tenancy = useRetainedRecord('tenancies', tenancyId);
  const rejectedItem = useRejectedItem('renewLease');
  const submitEdit = useSubmitEdit();
  const showToast = useToast();
  if (!tenancy) return <MissingRecordScreen title={t('tenants.renewal.title')} />;

  return (
    <RenewalForm
      tenancy={tenancy}
      initialFields={rejectedItem?.payload}
      onSubmit={async (fields) => {
        await submitEdit({ op: 'renewLease', payload: { tenancyId, ...fields } }, rejectedItem?.id);
        showToast(t('tenants.renewal.done', { date: formatDate(fields.endDate) }));
        closeScreen();
      }}
    />
  );
}
