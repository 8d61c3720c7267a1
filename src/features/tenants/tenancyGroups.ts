import { addDays, type CalendarDate, compareStrings, isTenancyOverdue, type Tenancy } from '@lintel/domain';

export const ENDING_SOON_DAYS = 30;

export const TENANCY_GROUPS = ['current', 'ending', 'overdue', 'former'] as const;
export type TenancyGroup = (typeof TENANCY_GROUPS)[number];

function classifyTenancy(tenancy: Tenancy, today: CalendarDate, lastEndingDate: CalendarDate): TenancyGroup {
  if (tenancy.status === 'ended') return 'former';
  if (isTenancyOverdue(tenancy, today)) return 'overdue';
  return tenancy.endDate <= lastEndingDate ? 'ending' : 'current';
}

/** The most specific group of one tenancy. */
export function getTenancyGroup(tenancy: Tenancy, today: CalendarDate): TenancyGroup {
  return classifyTenancy(tenancy, today, addDays(today, ENDING_SOON_DAYS));
}

/** `current` holds every active tenancy, the ending and overdue ones included. */
export function groupTenancies(tenancies: Tenancy[], today: CalendarDate): Record<TenancyGroup, Tenancy[]> {
  const lastEndingDate = addDays(today, ENDING_SOON_DAYS);
  const groups: Record<TenancyGroup, Tenancy[]> = { current: [], ending: [], overdue: [], former: [] };
  for (const tenancy of tenancies) {
    const group = classifyTenancy(tenancy, today, lastEndingDate);
    groups[group].push(tenancy);
    if (group === 'ending' || group === 'overdue') groups.current.push(tenancy);
  }
  return groups;
}

export function compareEndDates(first: Tenancy, second: Tenancy): number {
  return compareStrings(first.endDate, second.endDate) || compareStrings(first.id, second.id);
}

/** Puts the latest move-out or check-in first. */
export function compareRecency(first: Tenancy, second: Tenancy): number {
  return (
    compareStrings(second.movedOutAt ?? second.startDate, first.movedOutAt ?? first.startDate) ||
    compareStrings(first.id, second.id)
  );
}
