import { formatMoney, isTicketOpen, type RepairTicket } from '@lintel/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { RowCard } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { useMemberName } from '@/hooks/useMemberName';
import { useTranslate } from '@/hooks/useTranslate';

import { AssigneeSheet } from './AssigneeSheet';

export function RepairFacts({ ticket }: { ticket: RepairTicket }) {
  const t = useTranslate();
  const assigneeName = useMemberName(ticket.assigneeId);
  const [isAssigning, setIsAssigning] = useState(false);
  const { id: ticketId, cost, source, reportedBy } = ticket;
  const canAssign = isTicketOpen(ticket);

  return (
    <>
      <RowCard>
        <InfoRow
          label={t('repairs.field.assignee')}
          value={assigneeName ?? (canAssign ? t('repairs.assign') : t('repairs.unassigned'))}
          onPress={canAssign ? () => setIsAssigning(true) : undefined}
        />
        <InfoRow
          label={t('repairs.field.cost')}
          value={cost === null ? t('repairs.noCost') : formatMoney(cost)}
          onPress={() => router.push({ pathname: '/repair/cost', params: { ticketId } })}
        />
        <InfoRow
          label={t('repairs.field.reportedBy')}
          value={source === 'tenant_channel' ? t('repairs.viaTenantLink', { name: reportedBy }) : reportedBy}
        />
      </RowCard>
      {isAssigning && <AssigneeSheet ticket={ticket} onClose={() => setIsAssigning(false)} />}
    </>
  );
}
