export { BulkRoomsScreen as default } from '@/features/rooms/BulkRoomsScreen';
