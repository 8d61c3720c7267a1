import { useLocalSearchParams } from 'expo-router';

import { useChangedFields } from '@/components/form/useChangedFields';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

import { LeaseCorrectionForm } from './LeaseCorrectionForm';

export function LeaseCorrectionScreen() {
  const t = useTranslate();
  const { tenancyId } = useLocalSearchParams<{ tenancyId: string }>();
  const tenancy = useRetainedRecord('tenancies', tenancyId);
  const pickChangedFields = useChangedFields(tenancy);
  const rejectedItem = useRejectedItem('updateTenancy');
  const submitEdit = useSubmitEdit();
  if (!tenancy) return <MissingRecordScreen title={t('tenants.correctLease')} />;

  return (
    <LeaseCorrectionForm
      tenancy={tenancy}
      initialFields={{ ...tenancy, ...rejectedItem?.payload }}
      onSubmit={async (fields) => {
        const changedFields = pickChangedFields(fields);
        if (changedFields) {
          await submitEdit({ op: 'updateTenancy', payload: { tenancyId, ...changedFields } }, rejectedItem?.id);
        }
        closeScreen();
      }}
    />
  );
}
