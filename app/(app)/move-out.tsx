export { MoveOutScreen as default } from '@/features/tenancies/MoveOutScreen';
