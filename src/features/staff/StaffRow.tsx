import type { SentInvitation } from '@lintel/domain';
import { router } from 'expo-router';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { StatusBadge } from '@/components/StatusBadge';
import { useTranslate } from '@/hooks/useTranslate';

import { getMemberTone, MemberBadge } from './MemberBadge';
import { useScope } from './useScope';
import type { StaffEntry } from './useStaffEntries';

interface StaffRowProps {
  entry: StaffEntry;
  onInvitationPress: (invitation: SentInvitation) => void;
}

export function StaffRow({ entry, onInvitationPress }: StaffRowProps) {
  const t = useTranslate();
  const { summary } = useScope(entry);
  if ('expiresAt' in entry) {
    return (
      <ListRow
        title={entry.displayName}
        details={[summary]}
        leading={<Avatar name={entry.displayName} tone="neutral" />}
        trailing={
          entry.isExpired ? (
            <StatusBadge label={t('staff.expired')} tone="neutral" />
          ) : (
            <StatusBadge label={t('staff.invited')} tone="warning" />
          )
        }
        onPress={() => onInvitationPress(entry)}
      />
    );
  }
  return (
    <ListRow
      title={entry.displayName}
      details={[entry.active && summary]}
      leading={<Avatar name={entry.displayName} tone={getMemberTone(entry)} />}
      trailing={entry.active && entry.role === 'staff' ? undefined : <MemberBadge member={entry} />}
      onPress={() => router.push(`/staff/${entry.id}`)}
    />
  );
}
