export { TenantsScreen as default } from '@/features/tenants/TenantsScreen';
