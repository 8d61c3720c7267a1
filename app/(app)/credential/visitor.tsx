export { VisitorPasscodeScreen as default } from '@/features/credentials/issue/VisitorPasscodeScreen';
