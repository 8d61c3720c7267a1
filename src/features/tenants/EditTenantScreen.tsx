import { useLocalSearchParams } from 'expo-router';

import { useChangedFields } from '@/components/form/useChangedFields';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

import { TenantForm } from './TenantForm';

export function EditTenantScreen() {
  const t = useTranslate();
  const { tenantId } = useLocalSearchParams<{ tenantId: string }>();
  const tenant = useRetainedRecord('tenants', tenantId);
  const pickChangedFields = useChangedFields(tenant);
  const rejectedItem = useRejectedItem('updateTenant');
  const submitEdit = useSubmitEdit();
  if (!tenant) return <MissingRecordScreen title={t('tenants.editDetails')} />;

  return (
    <TenantForm
      tenant={tenant}
      rejectedPayload={rejectedItem?.payload}
      onSubmit={async (fields) => {
        const changedFields = pickChangedFields(fields);
        if (changedFields) {
          await submitEdit({ op: 'updateTenant', payload: { tenantId, ...changedFields } }, rejectedItem?.id);
        }
        closeScreen();
      }}
    />
  );
}
