import { useRecord } from './useRecords';

export function useMemberName(memberId: string | null): string | undefined {
  return useRecord('members', memberId)?.displayName;
}
