export { EditCommunityScreen as default } from '@/features/communities/EditCommunityScreen';
