import { type Language, type LedgerReport, WORKBOOK_MIME_TYPE } from '@lintel/domain';

import type { ApiClient } from '../client';
import { ConnectionError } from '../errors';

/** Covers 5 MB on a slow connection as well as the server's work on 10,000 rows. */
const WORKBOOK_TIMEOUT_MS = 180_000;

export type WorkbookKind = 'template' | 'export';

/** `onProgress` receives the uploaded fraction, from 0 to 1. */
export async function uploadWorkbook(
  client: ApiClient,
  action: 'preview' | 'import',
  bytes: Uint8Array,
  onProgress: (fraction: number) => void,
): Promise<LedgerReport> {
  const { data } = await client.post<LedgerReport>(`/ledger/${action}`, new Uint8Array(bytes).buffer, {
    headers: { 'Content-Type': WORKBOOK_MIME_TYPE },
    timeout: WORKBOOK_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  if (typeof data.errorCount !== 'number') throw new ConnectionError('the response is not a ledger report');
  return data;
}

export async function downloadWorkbook(client: ApiClient, kind: WorkbookKind, language: Language): Promise<Uint8Array> {
  const { data, headers } = await client.get<ArrayBuffer>(`/ledger/${kind}`, {
    params: { language },
    responseType: 'arraybuffer',
    timeout: WORKBOOK_TIMEOUT_MS,
  });
  if (headers['content-type'] !== WORKBOOK_MIME_TYPE) throw new ConnectionError('the response is not a workbook');
  return new Uint8Array(data);
}
