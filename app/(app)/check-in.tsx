export { CheckInScreen as default } from '@/features/tenancies/checkIn/CheckInScreen';
