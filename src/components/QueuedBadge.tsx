import { useTranslate } from '@/hooks/useTranslate';

import { StatusBadge } from './StatusBadge';

/** Marks a record with `isQueued`. */
export function QueuedBadge() {
  const t = useTranslate();
  return <StatusBadge label={t('common.queued')} tone="neutral" />;
}
