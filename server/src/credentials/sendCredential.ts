import { addSeconds, ENROLMENT_WINDOW_SECONDS } from '@lintel/domain';

import type { Dependencies } from '../dependencies';
import type { ClaimedCredential } from './claimDueCredentials';
import type { DoorReply, DoorRequest } from './DoorGateway';

/** Makes the DoorGateway call that issues a pending credential of this type. */
export async function sendCredential(
  { database, clock, secrets, doorGateway }: Dependencies,
  credential: ClaimedCredential,
  request: DoorRequest,
): Promise<DoorReply> {
  const { orgId, validFrom, validTo, holderName } = credential;
  const grant = { ...request, validFrom, validTo, holderName };
  switch (credential.type) {
    case 'passcode':
      if (!credential.passcodeCiphertext) throw new Error(`pending credential ${credential.id} has no passcode`);
      return doorGateway.issue({ ...grant, passcode: secrets.decryptText(credential.passcodeCiphertext) });
    case 'fingerprint':
      return doorGateway.enrolFingerprint({ ...grant, deadline: addSeconds(clock.getNow(), ENROLMENT_WINDOW_SECONDS) });
    case 'face': {
      const { bytes } = await database
        .selectFrom('photos')
        .select('bytes')
        .where('orgId', '=', orgId)
        .where('id', '=', credential.facePhotoRef)
        .executeTakeFirstOrThrow();
      return doorGateway.uploadFace({ ...grant, photo: bytes });
    }
  }
}
