import { isTicketOpen, type RepairCategory, type RepairStatus, type RepairTicket } from '@lintel/domain';

import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme';

export const CATEGORY_APPEARANCES: Record<RepairCategory, { icon: IconName; tone: Tone }> = {
  plumbing: { icon: 'water', tone: 'info' },
  electrical: { icon: 'flash', tone: 'warning' },
  door_lock: { icon: 'lock-closed', tone: 'danger' },
  appliance: { icon: 'tv', tone: 'progress' },
  other: { icon: 'construct', tone: 'neutral' },
};

export const STATUS_TONES: Record<RepairStatus, Tone> = {
  open: 'warning',
  assigned: 'info',
  in_progress: 'progress',
  done: 'success',
  closed: 'neutral',
  cancelled: 'neutral',
};

/** A finished ticket keeps its priority, but is no longer flagged or sorted first. */
export function needsUrgentWork(ticket: RepairTicket): boolean {
  return ticket.priority === 'urgent' && isTicketOpen(ticket);
}
