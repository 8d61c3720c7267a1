export { LeaseCorrectionScreen as default } from '@/features/tenancies/LeaseCorrectionScreen';
