export { AccessScreen as default } from '@/features/credentials/list/AccessScreen';
