import multipart from '@fastify/multipart';
import { DomainError, ERROR_STATUSES, type Language, LANGUAGES, parseInput, ticketFieldsSchema } from '@lintel/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { SECONDS_PER_HOUR } from '../clock';
import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';
import { consumeRateLimit } from '../http/rateLimit';
import { describeError } from '../http/sendError';
import { fileTenantReport } from './fileTenantReport';
import { readReportForm } from './readReportForm';
import { sendUrgentPushes } from './sendUrgentPushes';
import { parseLinkToken, readLinkedTenancy } from './tenantLink';
import { isPageErrorCode, type PageErrorCode } from './tenantPage/pageStrings';
import { readPageData } from './tenantPage/readPageData';
import {
  CONTENT_SECURITY_POLICY,
  renderConfirmationPage,
  renderErrorPage,
  renderFormPage,
} from './tenantPage/renderPage';

export const TENANT_PAGE_PATH = '/r';

/** The tenants of one building often share an IP address. */
const IP_LIMIT = { name: 'tenant page requests', maxRequestCount: 120, windowSeconds: 10 * 60 };
const TENANCY_LIMIT = { name: 'tenant reports', maxRequestCount: 10, windowSeconds: SECONDS_PER_HOUR };

const ROUTE_OPTIONS = {
  helmet: { contentSecurityPolicy: CONTENT_SECURITY_POLICY },
  schema: { params: z.object({ token: z.string() }) },
};

// A chat app may add parameters of its own to a link, so no query is refused.
const querySchema = z.object({
  lang: z.enum(LANGUAGES).optional().catch(undefined),
  sent: z.stringbool().catch(false),
});
const clientErrorSchema = z.object({ statusCode: z.number().lt(500) });

function getLanguage({ query, headers }: FastifyRequest): Language {
  return querySchema.parse(query).lang ?? (/^zh/i.test(headers['accept-language'] ?? '') ? 'zh' : 'en');
}

/** Logs an error that is the server's own fault. */
function toPageErrorCode(request: FastifyRequest, error: unknown): PageErrorCode {
  if (error instanceof DomainError && isPageErrorCode(error.errorCode)) return error.errorCode;
  if (clientErrorSchema.safeParse(error).success) return 'invalid_request';
  request.log.error({ error: describeError(error) }, 'request failed');
  return 'internal_error';
}

function sendPage(reply: FastifyReply, page: string, errorCode?: PageErrorCode) {
  return reply
    .status(errorCode ? ERROR_STATUSES[errorCode] : 200)
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(page);
}

/** The routes that a tenant's browser calls. They answer with HTML, also for an error. */
export function registerTenantPageRoutes(app: App, dependencies: Dependencies): void {
  const { database, clock, secrets } = dependencies;
  app.register(multipart);
  app.addHook('preHandler', ({ ip }) => consumeRateLimit(database, { ...IP_LIMIT, subject: ip }, clock.getNow()));
  app.setErrorHandler((error, request, reply) => {
    const errorCode = toPageErrorCode(request, error);
    return sendPage(reply, renderErrorPage(getLanguage(request), errorCode), errorCode);
  });

  app.get(`${TENANT_PAGE_PATH}/:token`, ROUTE_OPTIONS, async (request, reply) => {
    const tenancy = await readLinkedTenancy(database, parseLinkToken(secrets, request.params.token));
    const renderPage = querySchema.parse(request.query).sent ? renderConfirmationPage : renderFormPage;
    return sendPage(reply, renderPage(getLanguage(request), await readPageData(database, tenancy)));
  });

  app.post(`${TENANT_PAGE_PATH}/:token`, ROUTE_OPTIONS, async (request, reply) => {
    const language = getLanguage(request);
    const tenancy = await readLinkedTenancy(database, parseLinkToken(secrets, request.params.token));
    const { values, uploads, uploadError } = await readReportForm(request);
    try {
      if (uploadError) throw uploadError;
      const fields = parseInput(ticketFieldsSchema, { priority: 'normal', ...values });
      await consumeRateLimit(database, { ...TENANCY_LIMIT, subject: tenancy.tenancyId }, clock.getNow());
      const changes = await fileTenantReport(dependencies, tenancy, fields, uploads);
      await sendUrgentPushes(dependencies, request.log, tenancy.orgId, changes);
    } catch (error) {
      const errorCode = toPageErrorCode(request, error);
      const page = renderFormPage(language, await readPageData(database, tenancy), values, errorCode);
      return sendPage(reply, page, errorCode);
    }
    return reply.redirect(`?lang=${language}&sent=1`, 303);
  });
}
