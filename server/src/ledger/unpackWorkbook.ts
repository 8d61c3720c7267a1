import { DomainError } from '@lintel/domain';
import { Unzip, UnzipInflate } from 'fflate';

import { createYielder } from '../createYielder';

export const MAX_UNPACKED_BYTES = 32 * 1024 * 1024;
const MAX_PART_COUNT = 500;
/** Deflate expands at most 1,032 times, so one slice overshoots the limit by about 4 MB at most. */
const SLICE_BYTES = 4096;
/** The sheets, their list, shared strings and styles. Pictures, charts and macros are never unpacked. */
const CELL_DATA_PATH = /^xl\/([^/]+\.xml|worksheets\/[^/]+\.xml|_rels\/workbook\.xml\.rels)$/;

/** Returns the XML parts by path. Bytes are counted as they inflate, because a ZIP header can state any size. */
export async function unpackWorkbook(workbookBytes: Uint8Array): Promise<Map<string, Buffer>> {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let unpackedByteCount = 0;

  const unzip = new Unzip((entry) => {
    if (!CELL_DATA_PATH.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    chunksByPath.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
      unpackedByteCount += chunk.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  const yieldAfterTimeSlice = createYielder();
  for (let offset = 0; offset < workbookBytes.length; offset += SLICE_BYTES) {
    await yieldAfterTimeSlice();
    const endOffset = offset + SLICE_BYTES;
    unzip.push(workbookBytes.subarray(offset, endOffset), endOffset >= workbookBytes.length);
    if (unpackedByteCount > MAX_UNPACKED_BYTES || chunksByPath.size > MAX_PART_COUNT) {
      throw new DomainError(
        'workbook_too_large',
        `the workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes or ${MAX_PART_COUNT} parts`,
      );
    }
  }
  return new Map([...chunksByPath].map(([path, chunks]) => [path, Buffer.concat(chunks)]));
}
