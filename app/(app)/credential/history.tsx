export { RoomAccessScreen as default } from '@/features/credentials/list/RoomAccessScreen';
