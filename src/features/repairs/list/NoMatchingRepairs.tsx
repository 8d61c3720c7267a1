import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useTranslate } from '@/hooks/useTranslate';

import type { RepairFilters } from './useRepairFilters';

interface NoMatchingRepairsProps {
  filters: RepairFilters;
  onChange: (changes: Partial<RepairFilters>) => void;
}

/** The empty state of a list whose `filters` exclude every ticket. Its button clears all of them but the query. */
export function NoMatchingRepairs({ filters: { status, priority, isMine, query }, onChange }: NoMatchingRepairsProps) {
  const t = useTranslate();
  const hasQuery = query.trim() !== '';
  const clearButton = (
    <Button
      label={hasQuery ? t('repairs.searchAll') : t('repairs.showAll')}
      variant="outline"
      onPress={() => onChange({ status: null, priority: null, isMine: false })}
    />
  );

  if (status === 'unfinished' && priority === null && !hasQuery) {
    const message = isMine ? t('repairs.noneAssignedMessage') : t('repairs.allDoneMessage');
    return (
      <EmptyState icon="checkmark-done" tone="success" title={t('repairs.allDone')} message={message}>
        {clearButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="search" tone="neutral" title={t('common.noResults')} message={t('common.noResultsMessage')}>
      {(status !== null || priority !== null || isMine) && clearButton}
    </EmptyState>
  );
}
