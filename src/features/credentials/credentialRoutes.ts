import type { Href } from 'expo-router';

import type { CredentialAction } from './credentialActions';

/** With `action`, the screen opens with that action's dialog or camera. */
export function getCredentialRoute(credentialId: string, action?: CredentialAction): Href {
  return { pathname: '/credential/[credentialId]', params: { credentialId, ...(action && { action }) } };
}

export function getEnrolmentRoute(credentialIds: string[]): Href {
  return { pathname: '/credential/enrol', params: { credentialIds: credentialIds.join(',') } };
}
