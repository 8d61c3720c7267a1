export { RepairCostScreen as default } from '@/features/repairs/forms/RepairCostScreen';
