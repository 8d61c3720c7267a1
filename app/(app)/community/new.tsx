export { NewCommunityScreen as default } from '@/features/communities/NewCommunityScreen';
