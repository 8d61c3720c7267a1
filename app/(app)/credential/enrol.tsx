export { EnrolmentScreen as default } from '@/features/credentials/enrolment/EnrolmentScreen';
