export { RepairLinkScreen as default } from '@/features/repairs/link/RepairLinkScreen';
