import { assertPermission, DomainError, LANGUAGES, LEDGER_LIMITS, WORKBOOK_MIME_TYPE } from '@lintel/domain';
import { Semaphore } from 'async-mutex';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import type { App } from '../http/App';
import { consumeRateLimit } from '../http/rateLimit';
import { buildTemplate } from './buildTemplate';
import { exportLedger } from './exportLedger';
import { importLedger, previewLedger } from './importLedger';
import { readWorkbook } from './readWorkbook';

/** A workbook can take seconds of CPU time, which every organisation on the process shares. */
const WORKBOOK_RATE_LIMIT = { name: 'workbook requests', maxRequestCount: 60, windowSeconds: 600 };
/** Each holds a database connection, and the largest import needs about 250 MB, so further requests wait in a queue. */
const MAX_CONCURRENT_WORKBOOKS = 2;

const downloadOptions = { schema: { querystring: z.object({ language: z.enum(LANGUAGES).default('en') }) } };
const uploadOptions = { bodyLimit: LEDGER_LIMITS.workbookBytes };

function readUploadedWorkbook({ body }: FastifyRequest) {
  if (!Buffer.isBuffer(body)) throw new DomainError('workbook_invalid', 'the request has no body');
  return readWorkbook(body);
}

function sendWorkbook(reply: FastifyReply, fileName: string, workbookBytes: Buffer) {
  return reply
    .type(WORKBOOK_MIME_TYPE)
    .headers({ 'content-disposition': `attachment; filename="${fileName}"`, 'cache-control': 'no-store' })
    .send(workbookBytes);
}

export function registerLedgerRoutes(app: App, dependencies: Dependencies): void {
  const semaphore = new Semaphore(MAX_CONCURRENT_WORKBOOKS);

  // The bytes decide whether a file is a workbook, whatever Content-Type its sender gave it.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.setErrorHandler((error: FastifyError) => {
    if (error.statusCode !== 413) throw error;
    throw new DomainError('workbook_too_large', `the workbook exceeds ${LEDGER_LIMITS.workbookBytes} bytes`);
  });
  app.addHook('onRequest', async (request) => {
    await app.requireMember(request);
    assertPermission(request.member, 'manageOrganisation');
    const limit = { ...WORKBOOK_RATE_LIMIT, subject: request.member.orgId };
    await consumeRateLimit(dependencies.database, limit, dependencies.clock.getNow());
  });

  app.get('/ledger/template', downloadOptions, async ({ query }, reply) =>
    sendWorkbook(reply, 'lintel-template.xlsx', await buildTemplate(query.language)),
  );

  app.post('/ledger/preview', uploadOptions, (request) =>
    semaphore.runExclusive(async () =>
      previewLedger(dependencies, request.member, await readUploadedWorkbook(request)),
    ),
  );

  app.post('/ledger/import', uploadOptions, (request) =>
    semaphore.runExclusive(async () => importLedger(dependencies, request.member, await readUploadedWorkbook(request))),
  );

  app.get('/ledger/export', downloadOptions, async ({ member, query }, reply) => {
    const workbookBytes = await semaphore.runExclusive(() => exportLedger(dependencies, member, query.language));
    return sendWorkbook(reply, 'lintel-export.xlsx', workbookBytes);
  });
}
