import { isTicketOpen } from '@lintel/domain';
import { router } from 'expo-router';
import { useMemo } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Section } from '@/components/Section';
import { useTable } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';
import { takeSorted } from '@/services/takeSorted';

import { compareTickets } from '../repairs/compareTickets';
import { RepairRow } from '../repairs/RepairRow';
import { ActivationButton } from './ActivationButton';
import { ConnectionRequiredBanner } from './ConnectionRequiredBanner';
import { MemberCard } from './MemberCard';
import { ScopeSection } from './ScopeSection';
import { type RouteMember, useRouteMember } from './useRouteMember';

const MAX_TICKET_ROW_COUNT = 10;

function MemberDetails({ member, isViewer, canManage, isLastManager }: RouteMember) {
  const t = useTranslate();
  const { organisation } = useAppSelector(selectProfile);
  const memberId = member.id;
  const tickets = useTable('repairTickets');
  const openTickets = useMemo(
    () => tickets.filter((ticket) => ticket.assigneeId === memberId && isTicketOpen(ticket)),
    [tickets, memberId],
  );

  return (
    <DetailScreen
      title={isViewer ? t('staff.myProfile') : t('staff.member')}
      subtitle={organisation.name}
      actions={
        <>
          {canManage && !isLastManager && <ActivationButton member={member} openRepairCount={openTickets.length} />}
          <Button
            label={t('common.edit')}
            isFlexible
            onPress={() => router.push({ pathname: '/staff/edit', params: { memberId } })}
          />
        </>
      }
    >
      <MemberCard member={member} />
      <ConnectionRequiredBanner />
      {!member.active && (
        <Banner tone="neutral" icon="lock-closed" title={t('staff.noAccess')} message={t('staff.noAccessMessage')} />
      )}
      {canManage && (
        <RowCard>
          <InfoRow
            icon="time"
            label={t('activity.title')}
            onPress={() => router.push({ pathname: '/activity', params: { memberId } })}
          />
        </RowCard>
      )}
      <ScopeSection member={member} />
      {openTickets.length > 0 && (
        <Section title={t('staff.openRepairs', { ticketCount: openTickets.length })}>
          <RowCard>
            {takeSorted(openTickets, MAX_TICKET_ROW_COUNT, compareTickets).map((ticket) => (
              <RepairRow key={ticket.id} ticket={ticket} />
            ))}
          </RowCard>
        </Section>
      )}
    </DetailScreen>
  );
}

export function MemberScreen() {
  const t = useTranslate();
  const routeMember = useRouteMember();
  return routeMember ? <MemberDetails {...routeMember} /> : <MissingRecordScreen title={t('staff.member')} />;
}
