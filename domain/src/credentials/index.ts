import { issueCredential, issueVisitorPasscode, resetPasscode } from './issueOperations';
import { retryCredential } from './retryCredential';
import { recordCredentialRemoved, revokeCredential } from './revokeOperations';

export { CONSENT_VERSION, type CredentialRequest } from './createCredential';
export * from './credentialState';
export * from './doorResult';
export * from './passcode';
export * from './validity';
export * from './visitorValidity';

export const CREDENTIAL_OPERATIONS = {
  issueCredential,
  issueVisitorPasscode,
  resetPasscode,
  retryCredential,
  revokeCredential,
  recordCredentialRemoved,
};
