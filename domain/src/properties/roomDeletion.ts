import { revokeCredentials } from '../credentials/credentialState';
import type { Credential, RepairTicket, Room } from '../entities';
import { DomainError } from '../errors';
import type { OperationContext } from '../operations/defineOperation';
import { isNotDeleted, type RecordReader } from '../operations/recordReader';
import { changeTicketStatus, isTicketOpen } from '../repairs/ticketStatus';

interface RoomContents {
  rooms: Room[];
  credentials: Credential[];
  repairTickets: RepairTicket[];
}

export async function loadRoomContents(reader: RecordReader, allRooms: Room[]): Promise<RoomContents> {
  const rooms = allRooms.filter(isNotDeleted);
  const roomIds = rooms.map((room) => room.id);
  return {
    rooms,
    credentials: await reader.listRecords('credentials', 'roomId', roomIds),
    repairTickets: await reader.listRecords('repairTickets', 'roomId', roomIds),
  };
}

export function assertNotOccupied(room: Room): void {
  if (room.status === 'occupied') {
    throw new DomainError('room_occupied', `room ${room.id} has status occupied`, { roomNumber: room.number });
  }
}

/** Soft-deletes the rooms, revokes their visitor passcodes and cancels their open tickets. */
export function deleteRooms({ rooms, credentials, repairTickets }: RoomContents, context: OperationContext) {
  rooms.forEach(assertNotOccupied);
  const cancellations = repairTickets
    .filter(isTicketOpen)
    .map((ticket) => changeTicketStatus(ticket, 'cancelled', null, context));
  return {
    created: { repairEvents: cancellations.map(({ event }) => event) },
    updated: {
      rooms: rooms.map((room) => ({ ...room, updatedAt: context.now, deletedAt: context.now })),
      credentials: revokeCredentials(credentials, context.now),
      repairTickets: cancellations.map(({ ticket }) => ticket),
    },
  };
}
