import { canSeeCommunity, type Member } from '@lintel/domain';

import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectCommunities } from '@/redux/selectors';

/** The communities of a member or an invitation, and their names on one line. */
export function useScope(member: Pick<Member, 'role' | 'communityIds'>) {
  const t = useTranslate();
  const communities = useAppSelector(selectCommunities).filter(({ id }) => canSeeCommunity(member, id));
  const names = communities.map(({ name }) => name).join(' · ') || t('staff.noCommunities');
  return { communities, summary: member.role === 'manager' ? t('common.allCommunities') : names };
}
