import { isLastActiveManager } from '@lintel/domain';
import { useLocalSearchParams } from 'expo-router';

import { usePermission } from '@/hooks/usePermission';
import { useTable } from '@/hooks/useRecords';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';

/** The member that the route's `memberId` names. Staff can open only their own. */
export function useRouteMember() {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const members = useTable('members');
  const canManage = usePermission('manageOrganisation');
  const isViewer = useAppSelector(selectProfile).member.id === memberId;
  const member = members.find(({ id }) => id === memberId);
  if (!member || !(canManage || isViewer)) return undefined;
  return { member, isViewer, canManage, isLastManager: isLastActiveManager(member, members) };
}

export type RouteMember = NonNullable<ReturnType<typeof useRouteMember>>;
