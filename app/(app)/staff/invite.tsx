export { InviteScreen as default } from '@/features/staff/InviteScreen';
