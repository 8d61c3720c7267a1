export { AuthLayout as default } from '@/features/navigation/AuthLayout';
