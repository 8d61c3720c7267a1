import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import type { Sheet } from 'read-excel-file/universal';

/** build.mjs writes the file beside main.js. */
const WORKER_PATH = path.join(__dirname, 'readCellValuesWorker.js');

/** Runs read-excel-file in a thread, because it parses a whole sheet without yielding to the event loop. */
export async function readCellValues(parts: Map<string, Buffer>): Promise<Sheet[]> {
  const worker = new Worker(WORKER_PATH, { workerData: Object.fromEntries(parts) });
  const [sheets] = (await once(worker, 'message')) as [Sheet[]];
  return sheets;
}
