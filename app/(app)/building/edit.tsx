export { EditBuildingScreen as default } from '@/features/communities/EditBuildingScreen';
