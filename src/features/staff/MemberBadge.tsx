import type { Member } from '@lintel/domain';

import { StatusBadge } from '@/components/StatusBadge';
import { useTranslate } from '@/hooks/useTranslate';
import type { Tone } from '@/theme';

export function getMemberTone({ role, active }: Member): Tone {
  if (!active) return 'neutral';
  return role === 'manager' ? 'info' : 'progress';
}

export function MemberBadge({ member }: { member: Member }) {
  const t = useTranslate();
  const label = member.active ? t(`staff.roles.${member.role}`) : t('staff.deactivated');
  return <StatusBadge label={label} tone={getMemberTone(member)} />;
}
