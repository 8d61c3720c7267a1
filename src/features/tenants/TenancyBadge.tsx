import { StatusBadge } from '@/components/StatusBadge';
import { useTranslate } from '@/hooks/useTranslate';
import type { Tone } from '@/theme';

import type { TenancyGroup } from './tenancyGroups';

export const TENANCY_TONES: Record<TenancyGroup, Tone> = {
  current: 'info',
  ending: 'warning',
  overdue: 'danger',
  former: 'neutral',
};

export function TenancyBadge({ group }: { group: TenancyGroup }) {
  const t = useTranslate();
  return <StatusBadge label={t(`tenants.groups.${group}`)} tone={TENANCY_TONES[group]} />;
}
