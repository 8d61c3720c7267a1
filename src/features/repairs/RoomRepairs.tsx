import { formatMoney, type Room, summarizeTicket } from '@lintel/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { InfoRow } from '@/components/InfoRow';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useAgeFormatter } from '@/hooks/useAgeFormatter';
import { useMemberName } from '@/hooks/useMemberName';
import { useRoomRecords } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';

import { compareTickets } from './compareTickets';
import { EmptySectionCard } from './EmptySectionCard';
import { CATEGORY_APPEARANCES } from './repairAppearance';
import { RepairStatusBadge } from './RepairStatusBadge';

const COLLAPSED_ROW_COUNT = 4;

function HistoryRow({ ticket }: { ticket: CachedRecord<'repairTickets'> }) {
  const formatAge = useAgeFormatter();
  const assigneeName = useMemberName(ticket.assigneeId);
  const costOrAssignee = ticket.cost === null ? assigneeName : formatMoney(ticket.cost);
  return (
    <ListRow
      title={summarizeTicket(ticket)}
      details={[[formatAge(ticket.createdAt), costOrAssignee].filter(Boolean).join(' · ')]}
      leading={<IconTile {...CATEGORY_APPEARANCES[ticket.category]} />}
      trailing={<RepairStatusBadge ticket={ticket} />}
      onPress={() => router.push(`/repair/${ticket.id}`)}
    />
  );
}

/** The room's repair history with its total cost, and the way to the tenant's repair link. */
export function RoomRepairs({ room: { id: roomId, currentTenancyId: tenancyId } }: { room: Room }) {
  const t = useTranslate();
  const tickets = useRoomRecords('repairTickets', roomId);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownTickets = [...tickets].sort(compareTickets).slice(0, isExpanded ? tickets.length : COLLAPSED_ROW_COUNT);
  const hiddenCount = tickets.length - shownTickets.length;
  const totalCost = tickets.reduce((sum, { cost }) => sum + (cost ?? 0), 0);
  const openRepairForm = () => router.push({ pathname: '/repair/new', params: { roomId } });

  return (
    <Section title={t('repairs.title')} action={{ label: t('repairs.new'), onPress: openRepairForm }}>
      {tickets.length === 0 ? (
        <EmptySectionCard message={t('repairs.roomEmpty')} />
      ) : (
        <RowCard>
          {shownTickets.map((ticket) => (
            <HistoryRow key={ticket.id} ticket={ticket} />
          ))}
          {hiddenCount > 0 && (
            <Button
              label={t('repairs.showMore', { count: hiddenCount })}
              variant="text"
              isCompact
              onPress={() => setIsExpanded(true)}
            />
          )}
          <InfoRow label={t('repairs.totalCost')} value={formatMoney(totalCost)} />
        </RowCard>
      )}
      {tenancyId !== null && (
        <RowCard>
          <ListRow
            title={t('repairs.link.title')}
            details={[t('repairs.link.summary')]}
            leading={<IconTile icon="qr-code" />}
            onPress={() => router.push({ pathname: '/repair/link', params: { tenancyId } })}
          />
        </RowCard>
      )}
    </Section>
  );
}
