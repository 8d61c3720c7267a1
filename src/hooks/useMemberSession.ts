import { createContext } from 'react';

import type { MemberSession } from '@/services/sync/openMemberSession';

import { useRequiredContext } from './useRequiredContext';

export const MemberSessionContext = createContext<MemberSession | null>(null);

export function useMemberSession(): MemberSession {
  return useRequiredContext(MemberSessionContext, 'MemberSessionProvider');
}
