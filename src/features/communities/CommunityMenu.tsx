import type { Community } from '@lintel/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { ActionMenu } from '@/components/ActionMenu';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';

import { DeleteDialog } from './DeleteDialog';
import { useRoomCounts } from './useRoomCounts';

interface CommunityMenuProps {
  community: Community;
  variant: 'plain' | 'header';
  onDeleted?: () => void;
}

export function CommunityMenu({ community: { id: communityId, name }, variant, onDeleted }: CommunityMenuProps) {
  const t = useTranslate();
  const canManage = usePermission('manageProperties');
  const { occupied } = useRoomCounts(communityId);
  const [isDeleting, setIsDeleting] = useState(false);
  if (!canManage) return null;

  return (
    <>
      <ActionMenu
        title={name}
        variant={variant}
        actions={[
          {
            label: t('communities.edit'),
            icon: 'create',
            onPress: () => router.push({ pathname: '/community/edit', params: { communityId } }),
          },
          {
            label: t('communities.delete'),
            icon: 'trash',
            isDestructive: true,
            disabledReason: occupied > 0 && t('communities.deleteBlocked', { count: occupied }),
            onPress: () => setIsDeleting(true),
          },
        ]}
      />
      {isDeleting && (
        <DeleteDialog
          name={name}
          message={t('communities.deleteMessage')}
          edit={{ op: 'deleteCommunity', payload: { communityId } }}
          onDeleted={onDeleted}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
