export { RepairsScreen as default } from '@/features/repairs/list/RepairsScreen';
