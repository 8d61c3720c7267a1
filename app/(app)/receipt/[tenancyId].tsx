export { ReceiptScreen as default } from '@/features/tenancies/ReceiptScreen';
