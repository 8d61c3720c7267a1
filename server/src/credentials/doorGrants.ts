// door_grants has a row for each issue call that a door may have applied. The credential row cannot
// tell that, because its address and validity can change after a call whose reply was lost.
import type { Timestamp, Validity } from '@lintel/domain';
import DataLoader from 'dataloader';

import type { Database } from '../database/connectDatabase';
import type { ClaimedCredential } from './claimDueCredentials';
import type { DoorAddress, DoorRequest } from './DoorGateway';

/** Every grant of this revision has the credential's present address and validity, and supersedes no other. */
const FIRST_REVISION = 1;
/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const GRANTS_PER_STATEMENT = 1000;

type IssueRequest = DoorRequest & Validity;
/** Must precede the call, so that the row survives a process that dies during it. Returns the row's id. */
export type InsertGrant = (request: IssueRequest) => Promise<number>;

function buildGrantDeletion(database: Database, { address: { orgId, siteId, gatewayId }, credentialId }: DoorRequest) {
  return database
    .deleteFrom('doorGrants')
    .where((expression) => expression.and({ orgId, credentialId, siteId, gatewayId }));
}

/** Returns the rows' ids in the order of `requests`, which must be for different credentials. */
async function insertGrants(database: Database, requests: readonly IssueRequest[]): Promise<(number | Error)[]> {
  const grants = requests.map(
    ({ address: { orgId, siteId, gatewayId }, credentialId, revision, validFrom, validTo }) => ({
      orgId,
      credentialId,
      revision,
      siteId,
      gatewayId,
      validFrom,
      validTo,
    }),
  );
  const rows = await database
    .insertInto('doorGrants')
    .values(grants)
    .returning(['orgId', 'credentialId', 'id'])
    .execute();
  const idsByKey = new Map(rows.map(({ orgId, credentialId, id }) => [`${orgId} ${credentialId}`, id]));
  return grants.map(
    ({ orgId, credentialId }) =>
      idsByKey.get(`${orgId} ${credentialId}`) ?? new Error(`no grant was returned for credential ${credentialId}`),
  );
}

/** For one run of the worker. Grants that are requested in the same tick share a statement. */
export function createGrantInserter(database: Database): InsertGrant {
  const loader = new DataLoader((requests: readonly IssueRequest[]) => insertGrants(database, requests), {
    cache: false,
    maxBatchSize: GRANTS_PER_STATEMENT,
  });
  return (request) => loader.load(request);
}

export async function deleteRefusedGrant(database: Database, request: DoorRequest, grantId: number): Promise<void> {
  await buildGrantDeletion(database, request).where('id', '=', grantId).execute();
}

export async function deleteSupersededGrants(database: Database, request: DoorRequest): Promise<void> {
  if (request.revision === FIRST_REVISION) return;
  await buildGrantDeletion(database, request).where('revision', '<', request.revision).execute();
}

export async function deleteRevokedGrants(database: Database, request: DoorRequest): Promise<void> {
  await buildGrantDeletion(database, request).execute();
}

/** The doors that may open for `credential`, from `now` on, at a time when it must not open them. */
export async function listDoorsWithExcessAccess(
  database: Database,
  { orgId, id, roomId, state, revision, validFrom, validTo }: ClaimedCredential,
  now: Timestamp,
): Promise<DoorAddress[]> {
  if (revision === FIRST_REVISION) return [];
  const doors = await database
    .selectFrom('doorGrants')
    .select(['siteId', 'gatewayId'])
    .distinct()
    .where((expression) => expression.and({ orgId, credentialId: id }))
    .$if(state !== 'revoking', (query) =>
      query.where('validTo', '>', now).where((expression) => {
        const endsLater = expression('validTo', '>', validTo);
        return validFrom > now ? endsLater.or('validFrom', '<', validFrom) : endsLater;
      }),
    )
    .execute();
  return doors.map((door) => ({ orgId, roomId, ...door }));
}
