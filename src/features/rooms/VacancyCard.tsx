import type { Room } from '@lintel/domain';

import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useTranslate } from '@/hooks/useTranslate';

export function VacancyCard({ room }: { room: Room }) {
  const t = useTranslate();
  return (
    <RowCard>
      {room.status === 'maintenance' ? (
        <ListRow
          title={t('rooms.underMaintenance')}
          details={[t('rooms.underMaintenanceMessage')]}
          leading={<IconTile icon="hammer" tone="warning" />}
        />
      ) : (
        <ListRow
          title={t('rooms.readyToLet')}
          details={[t('rooms.readyToLetMessage')]}
          leading={<IconTile icon="bed" tone="success" />}
        />
      )}
    </RowCard>
  );
}
