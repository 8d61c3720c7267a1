import { useLocalSearchParams } from 'expo-router';

import { useChangedFields } from '@/components/form/useChangedFields';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useRecord, useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

import { BuildingForm } from './BuildingForm';

export function EditBuildingScreen() {
  const t = useTranslate();
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  const building = useRetainedRecord('buildings', buildingId);
  const community = useRecord('communities', building?.communityId);
  const pickChangedFields = useChangedFields(building);
  const rejectedItem = useRejectedItem('updateBuilding');
  const submitEdit = useSubmitEdit();
  if (!building) return <MissingRecordScreen title={t('communities.editBuilding')} />;

  return (
    <BuildingForm
      title={t('communities.editBuilding')}
      communityName={community?.name}
      initialFields={{ ...building, ...rejectedItem?.payload }}
      onSubmit={async (fields) => {
        const changedFields = pickChangedFields(fields);
        if (changedFields) {
          await submitEdit({ op: 'updateBuilding', payload: { buildingId, ...changedFields } }, rejectedItem?.id);
        }
        closeScreen();
      }}
    />
  );
}
