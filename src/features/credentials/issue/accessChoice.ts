import {
  CONSENT_VERSION,
  type CredentialRequest,
  type CredentialType,
  generatePasscode,
  type OperationPayload,
} from '@lintel/domain';
import { z } from 'zod';

import type { Cryptography } from '@/services/device/storageServices';

export type SentRequest = OperationPayload<'checkInTenant'>['credentials'][number];

/** One way for a holder to open the door. A face or a fingerprint is chosen only once they have consented. */
export const accessChoiceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('passcode') }),
  z.object({ type: z.literal('fingerprint') }),
  z.object({ type: z.literal('face'), facePhotoRef: z.string() }),
]);

export type AccessChoice = z.output<typeof accessChoiceSchema>;

export function removeChoice(choices: AccessChoice[], type: CredentialType): AccessChoice[] {
  return choices.filter((choice) => choice.type !== type);
}

export function listPhotoIds(choices: AccessChoice[]): string[] {
  return choices.filter((choice) => choice.type === 'face').map(({ facePhotoRef }) => facePhotoRef);
}

/** The choices behind rejected `requests`. Consent to an earlier version of the notice must be given again. */
export function restoreChoices(requests: SentRequest[]): AccessChoice[] {
  return requests
    .filter((request) => request.type === 'passcode' || request.consentVersion === CONSENT_VERSION)
    .map((request) => accessChoiceSchema.parse(request));
}

/** Generates a new passcode on every call, so that one from a rejected edit is never sent again. */
export function buildRequest(
  choice: AccessChoice,
  holder: { credentialId: string; holderName: string },
  getRandomBytes: Cryptography['getRandomBytes'],
): CredentialRequest {
  return choice.type === 'passcode'
    ? { ...holder, ...choice, passcode: generatePasscode(getRandomBytes) }
    : { ...holder, ...choice, consentVersion: CONSENT_VERSION };
}
