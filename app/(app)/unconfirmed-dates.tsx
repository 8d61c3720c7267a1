export { UnconfirmedDatesScreen as default } from '@/features/dashboard/UnconfirmedDatesScreen';
