import { useLocalSearchParams } from 'expo-router';

import { useChangedFields } from '@/components/form/useChangedFields';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

import { CommunityForm } from './CommunityForm';

export function EditCommunityScreen() {
  const t = useTranslate();
  const { communityId } = useLocalSearchParams<{ communityId: string }>();
  const community = useRetainedRecord('communities', communityId);
  const pickChangedFields = useChangedFields(community);
  const rejectedItem = useRejectedItem('updateCommunity');
  const submitEdit = useSubmitEdit();
  if (!community) return <MissingRecordScreen title={t('communities.edit')} />;

  return (
    <CommunityForm
      title={t('communities.edit')}
      initialFields={{ ...community, ...rejectedItem?.payload }}
      onSubmit={async (fields) => {
        const changedFields = pickChangedFields(fields);
        if (changedFields) {
          await submitEdit({ op: 'updateCommunity', payload: { communityId, ...changedFields } }, rejectedItem?.id);
        }
        closeScreen();
      }}
    />
  );
}
