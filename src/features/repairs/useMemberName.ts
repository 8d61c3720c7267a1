import { formatPhone } from '@lintel/domain';

import { useRecord } from '@/hooks/useRecords';

/** A member who gave no name has the phone number of their account instead. */
export function useMemberName(memberId: string | null): string | undefined {
  const displayName = useRecord('members', memberId)?.displayName;
  return displayName?.startsWith('+') ? formatPhone(displayName) : displayName;
}
