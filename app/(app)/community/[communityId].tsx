export { CommunityScreen as default } from '@/features/communities/CommunityScreen';
