import { compareNaturally, type Member, type SentInvitation } from '@lintel/domain';

import { useSentInvitations } from '@/hooks/queries/useInvitations';
import { useTable } from '@/hooks/useRecords';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';

export type StaffEntry = Member | SentInvitation;

/** The viewer's colleagues: active members, then invitations, then deactivated members. */
export function useStaffEntries(): StaffEntry[] {
  const ownMemberId = useAppSelector(selectProfile).member.id;
  const { data: invitations = [] } = useSentInvitations();
  const colleagues = useTable('members')
    .filter(({ id }) => id !== ownMemberId)
    .sort((first, second) => compareNaturally(first.displayName, second.displayName));
  return [...colleagues.filter(({ active }) => active), ...invitations, ...colleagues.filter(({ active }) => !active)];
}
