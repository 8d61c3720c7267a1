export { OrganisationsScreen as default } from '@/features/settings/OrganisationsScreen';
