import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

import type { StatusFilter } from './accessFilters';

export function AccessEmptyState({ status }: { status: StatusFilter }) {
  const { t } = useTranslation();
  const title = t(`access.empty.${status}`);
  if (status === 'all') return <EmptyState icon="key" title={title} message={t('access.emptyMessage')} />;
  if (status === 'problems' || status === 'failed') {
    return <EmptyState icon="shield-checkmark" tone="success" title={title} message={t('access.noProblemsMessage')} />;
  }
  return <EmptyState icon="key" tone="neutral" title={title} message={t('access.otherFilterMessage')} />;
}
