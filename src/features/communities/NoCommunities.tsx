import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';

export function NoCommunities() {
  const t = useTranslate();
  const canCreate = usePermission('manageProperties');
  if (!canCreate) {
    return (
      <EmptyState icon="business" title={t('communities.unassigned')} message={t('communities.unassignedMessage')} />
    );
  }
  return (
    <EmptyState icon="business" title={t('communities.empty')} message={t('communities.emptyMessage')}>
      <Button label={t('communities.createFirst')} onPress={() => router.push('/community/new')} />
      <Button label={t('ledger.importTitle')} variant="text" isCompact onPress={() => router.push('/ledger')} />
    </EmptyState>
  );
}
