export { EditOrganisationScreen as default } from '@/features/settings/EditOrganisationScreen';
