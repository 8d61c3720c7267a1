import { isNotDeleted, LIMITS, type Room } from '@lintel/domain';
import { type Href, router } from 'expo-router';
import { useState } from 'react';

import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';

/**
 * Backs an Issue button, for `room` or for one that the form asks for. The screen renders `sheet`,
 * which is skipped when only a visitor passcode is possible.
 */
export function useIssueMenu(room?: Room) {
  const t = useTranslate();
  const canManage = usePermission('manageCredentials');
  const canIssueToVisitor = usePermission(room?.status === 'occupied' ? 'manageCredentials' : 'issueVisitorPasscode');
  const [isOpen, setIsOpen] = useState(false);
  const tenancyId = room?.currentTenancyId;
  const canIssueToResident = canManage && tenancyId !== null;

  function openForm(route: Href): void {
    setIsOpen(false);
    router.push(route);
  }
  const openResidentForm = () => openForm({ pathname: '/credential/new', params: tenancyId ? { tenancyId } : {} });
  const openVisitorForm = () => openForm({ pathname: '/credential/visitor', params: room ? { roomId: room.id } : {} });

  const sheet = isOpen && (
    <Sheet title={t('access.issue.title')} onClose={() => setIsOpen(false)}>
      <RowCard>
        <ListRow
          title={t('access.issue.forResident')}
          details={[t('access.issue.forResidentHint')]}
          leading={<IconTile icon="person" />}
          onPress={openResidentForm}
        />
        <ListRow
          title={t('credentials.visitorPasscode')}
          details={[t('access.issue.forVisitorHint', { hours: LIMITS.visitorHours })]}
          leading={<IconTile icon="time" tone="warning" />}
          onPress={openVisitorForm}
        />
      </RowCard>
    </Sheet>
  );
  return {
    canIssue: canIssueToVisitor && (!room || isNotDeleted(room)),
    startIssuing: canIssueToResident ? () => setIsOpen(true) : openVisitorForm,
    sheet,
  };
}
