export { NewRepairScreen as default } from '@/features/repairs/forms/NewRepairScreen';
