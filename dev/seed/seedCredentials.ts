import { randomUUID } from 'node:crypto';

import { applyEnrolmentEvent, CONSENT_VERSION, getVisitorValidity } from '@lintel/domain';
import sharp from 'sharp';

import { transitionCredential } from '../../server/src/credentials/transitionCredential';
import { storePhoto } from '../../server/src/photos/storePhoto';
import { applyEdit, createPasscode, runWorker, type SeedContext } from './seedContext';
import type { SeededTenancy } from './seedTenancies';

const PORTRAIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 48 48">
  <rect width="48" height="48" fill="#EAF3FF"/>
  <circle cx="24" cy="19" r="10" fill="#8CC4FF"/><circle cx="24" cy="50" r="18" fill="#8CC4FF"/>
</svg>`;

function buildBiometricPayload({ tenancyId, tenantName }: SeededTenancy) {
  return { tenancyId, credentialId: randomUUID(), holderName: tenantName, consentVersion: CONSENT_VERSION };
}

async function enrolFingerprint(context: SeedContext, tenancy: SeededTenancy): Promise<void> {
  const payload = { ...buildBiometricPayload(tenancy), type: 'fingerprint' as const };
  await applyEdit(context, { op: 'issueCredential', payload }, { minutesAgo: 180 });
  await runWorker(context);
  await transitionCredential(
    context.devServer.dependencies.database,
    { orgId: context.manager.orgId, id: payload.credentialId },
    (credential) => applyEnrolmentEvent(credential, context.now),
  );
}

async function issueFace(context: SeedContext, tenancy: SeededTenancy): Promise<void> {
  const payload = { ...buildBiometricPayload(tenancy), type: 'face' as const, facePhotoRef: randomUUID() };
  const jpegBytes = await sharp(Buffer.from(PORTRAIT_SVG)).jpeg().toBuffer();
  await storePhoto(context.devServer.dependencies, context.manager, payload.facePhotoRef, jpegBytes);
  await applyEdit(context, { op: 'issueCredential', payload }, { minutesAgo: 180 });
  await runWorker(context);
}

async function issueRefusedFace(context: SeedContext, tenancy: SeededTenancy): Promise<void> {
  const { settings } = context.devServer.door;
  const { responseMode } = settings;
  settings.responseMode = 'no_face';
  await issueFace(context, tenancy);
  settings.responseMode = responseMode;
}

async function issueVisitorPasscode(context: SeedContext, { roomId, tenancyId }: SeededTenancy): Promise<void> {
  const payload = {
    credentialId: randomUUID(),
    roomId,
    expectedTenancyId: tenancyId,
    holderName: 'Plumber',
    passcode: createPasscode(),
    ...getVisitorValidity(context.now, 24),
  };
  await applyEdit(context, { op: 'issueVisitorPasscode', payload });
  await runWorker(context);
}

const SEED_STEPS = [
  enrolFingerprint,
  issueFace,
  issueVisitorPasscode,
  issueRefusedFace,
  enrolFingerprint,
  issueFace,
  enrolFingerprint,
];

/** Spreads the steps over the tenancies whose leases have not ended. */
export async function seedCredentials(context: SeedContext, tenancies: SeededTenancy[]): Promise<void> {
  const unexpiredRows = await context.devServer.dependencies.database
    .selectFrom('tenancies')
    .select('id')
    .where('endDate', '>', context.today)
    .execute();
  const candidates = tenancies.filter(({ tenancyId }) => unexpiredRows.some(({ id }) => id === tenancyId));
  const stride = Math.floor(candidates.length / SEED_STEPS.length);
  for (const [index, runStep] of SEED_STEPS.entries()) {
    const tenancy = candidates[index * stride];
    if (tenancy) await runStep(context, tenancy);
  }
}
