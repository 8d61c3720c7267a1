import { EmptyState } from '@/components/EmptyState';
import { useTranslate } from '@/hooks/useTranslate';

import type { StatusFilter } from './accessFilters';

export function AccessEmptyState({ status }: { status: StatusFilter }) {
  const t = useTranslate();
  const title = t(`access.empty.${status}`);
  if (status === 'all') return <EmptyState icon="key" title={title} message={t('access.emptyMessage')} />;
  if (status === 'problems' || status === 'failed') {
    return <EmptyState icon="shield-checkmark" tone="success" title={title} message={t('access.noProblemsMessage')} />;
  }
  return <EmptyState icon="key" tone="neutral" title={title} message={t('access.otherFilterMessage')} />;
}
