export { RenewalScreen as default } from '@/features/tenancies/RenewalScreen';
