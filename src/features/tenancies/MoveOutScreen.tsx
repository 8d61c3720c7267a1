import { router, useLocalSearchParams } from 'expo-router';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';

import { MoveOutForm } from './MoveOutForm';

export function MoveOutScreen() {
  const t = useTranslate();
  const { tenancyId } = useLocalSearchParams<{ tenancyId: string }>();
  const tenancy = useRetainedRecord('tenancies', tenancyId);
  const rejectedItem = useRejectedItem('moveOutTenant');
  const submitEdit = useSubmitEdit();
  if (!tenancy) return <MissingRecordScreen title={t('moveOut.title')} />;

  return (
    <MoveOutForm
      tenancy={tenancy}
      initialFields={rejectedItem?.payload}
      onSubmit={async (fields) => {
        await submitEdit({ op: 'moveOutTenant', payload: { tenancyId, ...fields } }, rejectedItem?.id);
        router.replace(`/receipt/${tenancyId}`);
      }}
    />
  );
}
