export { EditTenantScreen as default } from '@/features/tenants/EditTenantScreen';
