import type { Room } from '@lintel/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { QueuedBadge } from '@/components/QueuedBadge';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';
import { sizes, spacing } from '@/theme';

import { DeleteDialog } from './DeleteDialog';

export function BuildingHeading({ building, rooms }: { building: CachedRecord<'buildings'>; rooms: Room[] }) {
  const t = useTranslate();
  const canManage = usePermission('manageProperties');
  const [isDeleting, setIsDeleting] = useState(false);
  const params = { buildingId: building.id };
  const occupiedCount = rooms.filter((room) => room.status === 'occupied').length;
  const actions: MenuAction[] = [
    { label: t('rooms.addOne'), icon: 'add-circle', onPress: () => router.push({ pathname: '/room/new', params }) },
    {
      label: t('communities.editBuilding'),
      icon: 'create',
      onPress: () => router.push({ pathname: '/building/edit', params }),
    },
    {
      label: t('communities.deleteBuilding'),
      icon: 'trash',
      isDestructive: true,
      disabledReason: occupiedCount > 0 && t('communities.deleteBlocked', { count: occupiedCount }),
      onPress: () => setIsDeleting(true),
    },
  ];

  return (
    <Row gap="sm" style={styles.heading}>
      <Text
        role="heading"
        variant="heading"
        style={styles.title}
      >{`${t('communities.floorCount', { count: building.floors })} · ${t('communities.roomCount', { count: rooms.length })}`}</Text>
      {building.isQueued && <QueuedBadge />}
      {canManage && <ActionMenu title={building.name} variant="plain" actions={actions} />}
      {isDeleting && (
        <DeleteDialog
          name={building.name}
          message={t('communities.deleteMessage')}
          edit={{ op: 'deleteBuilding', payload: params }}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget, marginVertical: -spacing.sm },
  title: { flex: 1 },
});
