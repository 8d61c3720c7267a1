import { router, useLocalSearchParams } from 'expo-router';

import { useDevice } from '@/hooks/useDevice';
import { useRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';

import { BuildingForm } from './BuildingForm';

export function NewBuildingScreen() {
  const t = useTranslate();
  const { communityId } = useLocalSearchParams<{ communityId: string }>();
  const community = useRecord('communities', communityId);
  const { createId } = useDevice().cryptography;
  const rejectedItem = useRejectedItem('createBuilding');
  const submitEdit = useSubmitEdit();
  return (
    <BuildingForm
      title={t('communities.addBuilding')}
      communityName={community?.name}
      initialFields={rejectedItem?.payload}
      onSubmit={async (fields) => {
        const buildingId = rejectedItem?.payload.buildingId ?? createId();
        await submitEdit({ op: 'createBuilding', payload: { buildingId, communityId, ...fields } }, rejectedItem?.id);
        router.dismissTo({ pathname: '/community/[communityId]', params: { communityId, buildingId } });
      }}
    />
  );
}
