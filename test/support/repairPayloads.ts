import { randomUUID } from 'node:crypto';

export function buildTicketPayload(roomId: string, overrides = {}) {
  const fields = { category: 'door_lock', priority: 'normal', description: 'Lock will not latch' };
  return { ticketId: randomUUID(), roomId, ...fields, photoRefs: [], ...overrides };
}

/** Creates a ticket in a new room, through the API. */
export async function createTicket(client, overrides = {}) {
  const location = await client.createRooms();
  const { ticketId } = await client.applyEdit('createRepairTicket', buildTicketPayload(location.roomId, overrides));
  return { ...location, ticketId };
}

export async function fetchRepairLink(client, tenancyId: string) {
  const { data } = await client.http.get(`/tenancies/${tenancyId}/repair-link`);
  return data.url;
}
