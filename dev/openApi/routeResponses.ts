import { WORKBOOK_MIME_TYPE } from '@lintel/domain';
import { z } from 'zod';

import { accountSchema, sessionResponseSchema } from '../../domain/src/responses/accountSchemas';
import { memberSchema } from '../../domain/src/responses/entitySchemas';
import { errorResponseSchema } from '../../domain/src/responses/errorSchemas';
import { ledgerReportSchema } from '../../domain/src/responses/ledgerSchemas';
import {
  activityPageSchema,
  invitationResponseSchema,
  memberAddressSchema,
  sentInvitationSchema,
} from '../../domain/src/responses/staffSchemas';
import { outboxResponseSchema, syncResponseSchema } from '../../domain/src/responses/syncSchemas';
import { idNumberResponseSchema, repairLinkResponseSchema } from '../../domain/src/responses/tenantSchemas';

/** `content` is keyed by media type. The plugin documents a null schema as a response without a body. */
type RouteResponse = { description: string; content: Record<string, { schema: z.ZodType }> } | z.ZodNull;

/** By HTTP status. `default` stands for every other status. */
type RouteResponses = Record<number | string, RouteResponse>;

function describeJson(description: string, schema: z.ZodType): RouteResponse {
  return { description, content: { 'application/json': { schema } } };
}

function describeFile(description: string, mediaType: string): RouteResponse {
  return { description, content: { [mediaType]: { schema: z.string().meta({ contentMediaType: mediaType }) } } };
}

function describeEmpty(description: string): RouteResponse {
  return z.null().describe(description);
}

const ERROR = describeJson('A refusal or a failure. `errorCode` determines the status.', errorResponseSchema);
const ERROR_PAGE = describeFile('A page that explains the error.', 'text/html');

export const ROUTE_RESPONSES: Record<string, RouteResponses> = {
  'GET /health': { 200: describeJson('The database answers.', z.object({ status: z.literal('ok') })) },
  'POST /auth/code': { 204: describeEmpty('The code is sent, whether or not the account exists.') },
  'POST /auth/verify': { 200: describeJson('A session for the organisation used last.', sessionResponseSchema) },
  'POST /auth/switch': { 200: describeJson('A session for that membership.', sessionResponseSchema) },
  'POST /auth/sign-out': { 204: describeEmpty('The session is ended.') },
  'GET /account': { 200: describeJson('The session without its token.', accountSchema) },
  'PATCH /account': { 204: describeEmpty('The language of messages is set.') },
  'POST /organisations': { 200: describeJson('A session for the new organisation.', sessionResponseSchema) },
  'PATCH /organisation': { 204: describeEmpty('The organisation is updated.') },
  'GET /activity': { 200: describeJson('A page of the activity log.', activityPageSchema) },

  'GET /members/addresses': { 200: describeJson("Each member's sign-in address.", z.array(memberAddressSchema)) },
  'PATCH /members/:id': { 200: describeJson('The updated member.', memberSchema) },
  'GET /invitations': { 200: describeJson("The organisation's invitations.", z.array(sentInvitationSchema)) },
  'POST /invitations': { 200: describeJson('The invitation is stored.', invitationResponseSchema) },
  'DELETE /invitations/:id': { 204: describeEmpty('The invitation is withdrawn.') },
  'POST /invitations/:id/accept': { 200: describeJson('A session for that organisation.', sessionResponseSchema) },
  'POST /invitations/:id/decline': { 204: describeEmpty('The invitation is declined.') },

  'GET /sync': { 200: describeJson('A page of the records that changed since the cursor.', syncResponseSchema) },
  'POST /outbox': {
    200: describeJson('The edit is applied, by this request or an earlier one.', outboxResponseSchema),
  },
  'PUT /photos/:id': { 204: describeEmpty('The photo is stored.') },
  'GET /photos/:id': { 200: describeFile('A repair photo.', 'image/jpeg') },
  'POST /tenants/:id/reveal-id-number': { 200: describeJson("The tenant's full ID number.", idNumberResponseSchema) },
  'GET /tenancies/:id/repair-link': { 200: describeJson("The link to the tenant's page.", repairLinkResponseSchema) },

  'GET /ledger/template': { 200: describeFile('An empty Rooms sheet and instructions.', WORKBOOK_MIME_TYPE) },
  'POST /ledger/preview': { 200: describeJson('What an import would do.', ledgerReportSchema) },
  'POST /ledger/import': { 200: describeJson('What the import has done.', ledgerReportSchema) },
  'GET /ledger/export': { 200: describeFile("The organisation's ledger.", WORKBOOK_MIME_TYPE) },

  'GET /r/:token': { 200: describeFile("The tenant's repair page.", 'text/html'), default: ERROR_PAGE },
  'POST /r/:token': { 303: describeEmpty('The report is filed. `Location` is its confirmation.'), default: ERROR_PAGE },
  'POST /door/events': { 204: describeEmpty('The event is applied.') },
};

/** `routeName` is a method and a path pattern, such as `GET /photos/:id`. */
export function getRouteResponses(routeName: string): RouteResponses {
  const responses = ROUTE_RESPONSES[routeName];
  if (!responses) throw new Error(`ROUTE_RESPONSES has no entry for ${routeName}`);
  return { default: ERROR, ...responses };
}
