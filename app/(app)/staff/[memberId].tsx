export { MemberScreen as default } from '@/features/staff/MemberScreen';
