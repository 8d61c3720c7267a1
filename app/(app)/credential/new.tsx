export { IssueCredentialScreen as default } from '@/features/credentials/issue/IssueCredentialScreen';
