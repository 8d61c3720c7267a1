import { useTranslation } from 'react-i18next';

import { StatusBadge } from './StatusBadge';

/** Marks a record with `isQueued`. */
export function QueuedBadge() {
  const { t } = useTranslation();
  return <StatusBadge label={t('common.queued')} tone="neutral" />;
}
