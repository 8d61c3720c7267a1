import type { Timestamp } from '@lintel/domain';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';

import { useMemberName } from '../useMemberName';

/** Who made an event or a note, and when. */
export function Byline({ memberId, at, isQueued }: { memberId: string; at: Timestamp; isQueued?: boolean }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const memberName = useMemberName(memberId);
  return (
    <Text variant="caption" color="muted">
      {[memberName, formatDateTime(at), isQueued && t('common.queued')].filter(Boolean).join(' · ')}
    </Text>
  );
}
