// A tenant link's token is the organisation id and the tenancy id, followed by their keyed HMAC.
import { timingSafeEqual } from 'node:crypto';

import { DomainError } from '@lintel/domain';

import type { Database } from '../database/connectDatabase';
import type { Secrets } from '../secrets';

const UUID_BYTES = 16;
/** In base64url these bytes end in a letter, so a chat app does not take the link's end for punctuation. */
const SIGNATURE_BYTES = 16;
const TOKEN_PATTERN = /^([\w-]{43})[\w-]{22}$/;

export interface TenancyKey {
  orgId: string;
  tenancyId: string;
}

export function createLinkToken(secrets: Secrets, { orgId, tenancyId }: TenancyKey): string {
  const encodedIds = Buffer.from(`${orgId}${tenancyId}`.replaceAll('-', ''), 'hex').toString('base64url');
  const signature = Buffer.from(secrets.hashText(`tenant-link:${encodedIds}`), 'base64url');
  return encodedIds + signature.subarray(0, SIGNATURE_BYTES).toString('base64url');
}

function formatUuid(bytes: Buffer): string {
  return bytes.toString('hex').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Throws `not_found` unless this server signed `token`. */
export function parseLinkToken(secrets: Secrets, token: string): TenancyKey {
  const [, encodedIds] = TOKEN_PATTERN.exec(token) ?? [];
  if (encodedIds) {
    const ids = Buffer.from(encodedIds, 'base64url');
    const key = { orgId: formatUuid(ids.subarray(0, UUID_BYTES)), tenancyId: formatUuid(ids.subarray(UUID_BYTES)) };
    if (timingSafeEqual(Buffer.from(token), Buffer.from(createLinkToken(secrets, key)))) return key;
  }
  throw new DomainError('not_found', 'token is malformed or has a wrong signature');
}

/** Throws `not_found` once the tenancy has ended, which is what revokes its link. */
export async function readLinkedTenancy(database: Database, { orgId, tenancyId }: TenancyKey) {
  const tenancy = await database
    .selectFrom('tenancies')
    .select(['orgId', 'id as tenancyId', 'communityId', 'roomId', 'tenantId'])
    .where((expression) => expression.and({ orgId, id: tenancyId, status: 'active' }))
    .executeTakeFirst();
  if (!tenancy) throw new DomainError('not_found', `tenancies has no active record with id ${tenancyId}`);
  return tenancy;
}

export type LinkedTenancy = Awaited<ReturnType<typeof readLinkedTenancy>>;
