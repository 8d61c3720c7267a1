export { NewBuildingScreen as default } from '@/features/communities/NewBuildingScreen';
