import { useLocalSearchParams } from 'expo-router';

import { DetailScreen } from '@/components/layout/DetailScreen';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { SyncBanner } from '@/components/SyncBanner';
import { useRecord } from '@/hooks/useRecords';
import { formatRoomAddress, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';

import { hasNextStep, NextStepButton } from './NextStepButton';
import { RepairFacts } from './RepairFacts';
import { RepairMenu } from './RepairMenu';
import { RepairNotes } from './RepairNotes';
import { RepairSummary } from './RepairSummary';
import { RepairTimeline } from './RepairTimeline';
import { TenantContact } from './TenantContact';

export function RepairScreen() {
  const t = useTranslate();
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const ticket = useRecord('repairTickets', ticketId);
  const location = useRoomLocation(ticket?.roomId);
  if (!ticket || !location) return <MissingRecordScreen title={t('repairs.repair')} />;

  return (
    <DetailScreen
      title={t(`repairs.category.${ticket.category}`)}
      subtitle={formatRoomAddress(location)}
      trailing={<RepairMenu ticket={ticket} />}
      actions={hasNextStep(ticket) && <NextStepButton ticket={ticket} />}
    >
      <RepairSummary ticket={ticket} />
      <SyncBanner />
      <RepairFacts ticket={ticket} />
      {hasNextStep(ticket) && <TenantContact room={location.room} />}
      <RepairTimeline ticket={ticket} />
      <RepairNotes ticket={ticket} />
    </DetailScreen>
  );
}
