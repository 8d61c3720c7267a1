import type { RoomLocation } from '@lintel/domain';

import { formatRoomLabel } from '@/hooks/useRoomLocation';

/** The community comes last, so that truncating a long name never hides the room number. */
export function formatTicketLocation(location: RoomLocation): string {
  return `${formatRoomLabel(location)} · ${location.community.name}`;
}
