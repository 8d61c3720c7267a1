import type { Timestamp } from '@lintel/domain';

import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useMemberName } from '@/hooks/useMemberName';
import { useTranslate } from '@/hooks/useTranslate';

/** Who made an event or a note, and when. */
export function Byline({ memberId, at, isQueued }: { memberId: string; at: Timestamp; isQueued?: boolean }) {
  const t = useTranslate();
  const { formatDateTime } = useFormatters();
  const memberName = useMemberName(memberId);
  return (
    <Text variant="caption" color="muted">
      {[memberName, formatDateTime(at), isQueued && t('common.queued')].filter(Boolean).join(' · ')}
    </Text>
  );
}
