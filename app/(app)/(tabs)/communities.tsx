export { CommunitiesScreen as default } from '@/features/communities/CommunitiesScreen';
