import type { Room } from '@lintel/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { ActionMenu } from '@/components/ActionMenu';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

import { DeleteDialog } from '../communities/DeleteDialog';
import { useMaintenanceToggle } from './useMaintenanceToggle';

export function RoomMenu({ room }: { room: Room }) {
  const t = useTranslate();
  const canManage = usePermission('manageProperties');
  const maintenanceToggle = useMaintenanceToggle(room);
  const [isDeleting, setIsDeleting] = useState(false);
  const title = t('rooms.roomTitle', { number: room.number });
  const params = { roomId: room.id };
  const disabledReason = room.status === 'occupied' && t('rooms.occupiedReason');

  return (
    <>
      <ActionMenu
        title={title}
        actions={[
          canManage && {
            label: t('rooms.edit'),
            icon: 'create',
            onPress: () => router.push({ pathname: '/room/edit', params }),
          },
          { ...maintenanceToggle, icon: 'hammer', disabledReason },
          canManage && {
            label: t('rooms.delete'),
            icon: 'trash',
            isDestructive: true,
            disabledReason,
            onPress: () => setIsDeleting(true),
          },
        ]}
      />
      {isDeleting && (
        <DeleteDialog
          name={title}
          message={t('rooms.deleteMessage')}
          edit={{ op: 'deleteRoom', payload: params }}
          onDeleted={closeScreen}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
