export { NewOrganisationScreen as default } from '@/features/settings/NewOrganisationScreen';
