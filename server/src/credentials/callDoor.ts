import { addSeconds, ENROLMENT_WINDOW_SECONDS } from '@lintel/domain';

import type { Dependencies } from '../dependencies';
import type { ClaimedCredential } from './claimDueCredentials';
import type { DoorReply, DoorRequest } from './DoorGateway';

/** Makes the one DoorGateway call that the credential's state and type ask for. */
export async function callDoor(
  { database, clock, secrets, doorGateway }: Dependencies,
  credential: ClaimedCredential,
): Promise<DoorReply> {
  const { orgId, roomId, validFrom, validTo } = credential;
  const request: DoorRequest = {
    address: { orgId, siteId: credential.doorSiteId, gatewayId: credential.doorGatewayId, roomId },
    credentialId: credential.id,
    revision: credential.revision,
  };
  if (credential.state === 'revoking') return doorGateway.revoke(request);
  if (credential.state === 'active') return doorGateway.updateValidity({ ...request, validFrom, validTo });

  const grant = { ...request, validFrom, validTo, holderName: credential.holderName };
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
