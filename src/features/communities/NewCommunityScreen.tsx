import { router } from 'expo-router';

import { useDevice } from '@/hooks/useDevice';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';

import { CommunityForm } from './CommunityForm';

export function NewCommunityScreen() {
  const t = useTranslate();
  const { createId } = useDevice().cryptography;
  const rejectedItem = useRejectedItem('createCommunity');
  const submitEdit = useSubmitEdit();
  return (
    <CommunityForm
      title={t('communities.add')}
      initialFields={rejectedItem?.payload}
      onSubmit={async (fields) => {
        const communityId = rejectedItem?.payload.communityId ?? createId();
        await submitEdit({ op: 'createCommunity', payload: { communityId, ...fields } }, rejectedItem?.id);
        router.replace(`/community/${communityId}`);
      }}
    />
  );
}
