import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

/** Replaces a manager's screen for staff, who can reach it by a link or by being demoted while it is open. */
export function ManagersOnly({ title, children }: { title: string; children: ReactNode }) {
  const t = useTranslate();
  const canManage = usePermission('manageOrganisation');
  if (canManage) return children;
  return (
    <DetailScreen title={title} isExtended={false}>
      <EmptyState
        icon="lock-closed"
        tone="neutral"
        title={t('staff.managersOnly')}
        message={t('staff.managersOnlyMessage')}
      >
        <Button label={t('common.goBack')} variant="outline" onPress={closeScreen} />
      </EmptyState>
    </DetailScreen>
  );
}
