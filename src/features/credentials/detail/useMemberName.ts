import { useTranslation } from 'react-i18next';

import { useRecord } from '@/hooks/useRecords';

export function useMemberName(memberId: string | null): string {
  const { t } = useTranslation();
  return useRecord('members', memberId)?.displayName ?? t('access.detail.otherMember');
}
