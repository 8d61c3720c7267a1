export { EditRoomScreen as default } from '@/features/rooms/EditRoomScreen';
