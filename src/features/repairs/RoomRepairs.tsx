import type { Room } from '@lintel/domain';

export function RoomRepairs(_props: { room: Room }) {
  return null;
}
