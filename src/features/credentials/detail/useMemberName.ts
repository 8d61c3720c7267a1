import { useRecord } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';

export function useMemberName(memberId: string | null): string {
  const t = useTranslate();
  return useRecord('members', memberId)?.displayName ?? t('access.detail.otherMember');
}
