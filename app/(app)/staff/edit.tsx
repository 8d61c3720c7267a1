export { EditMemberScreen as default } from '@/features/staff/EditMemberScreen';
