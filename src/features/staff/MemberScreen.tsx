import { isTicketOpen } from '@lintel/domain';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useTable } from '@/hooks/useRecords';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';

import { ActivationButton } from './ActivationButton';
import { ConnectionRequiredBanner } from './ConnectionRequiredBanner';
import { MemberCard } from './MemberCard';
import { ScopeSection } from './ScopeSection';
import { type RouteMember, useRouteMember } from './useRouteMember';

function MemberDetails({ member, isViewer, canManage, isLastManager }: RouteMember) {
  const { t } = useTranslation();
  const { organisation } = useAppSelector(selectProfile);
  const memberId = member.id;
  const tickets = useTable('repairTickets');
  const openRepairCount = useMemo(
    () => tickets.filter((ticket) => ticket.assigneeId === memberId && isTicketOpen(ticket)).length,
    [tickets, memberId],
  );

  return (
    <DetailScreen
      title={isViewer ? t('staff.myProfile') : t('staff.member')}
      subtitle={organisation.name}
      actions={
        <>
          {canManage && !isLastManager && <ActivationButton member={member} openRepairCount={openRepairCount} />}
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
      {!member.active && <Banner tone="neutral" icon="lock-closed" title={t('staff.deactivatedMessage')} />}
      <RowCard>
        <InfoRow icon="construct" label={t('staff.openRepairs')} value={String(openRepairCount)} />
        {canManage && (
          <InfoRow
            icon="time"
            label={t('activity.title')}
            onPress={() => router.push({ pathname: '/activity', params: { memberId } })}
          />
        )}
      </RowCard>
      <ScopeSection member={member} />
    </DetailScreen>
  );
}

export function MemberScreen() {
  const { t } = useTranslation();
  const routeMember = useRouteMember();
  return routeMember ? <MemberDetails {...routeMember} /> : <MissingRecordScreen title={t('staff.member')} />;
}
