export { RevocationsScreen as default } from '@/features/credentials/RevocationsScreen';
