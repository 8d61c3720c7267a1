export { CredentialScreen as default } from '@/features/credentials/detail/CredentialScreen';
