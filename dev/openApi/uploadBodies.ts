import { WORKBOOK_MIME_TYPE } from '@lintel/domain';
import { z } from 'zod';

function describeFileBody(mediaType: string) {
  return { consumes: [mediaType], body: z.string().meta({ contentMediaType: mediaType }) };
}

/** The routes that take a file as their body, for which the server has no schema. */
export const UPLOAD_BODIES: Record<string, ReturnType<typeof describeFileBody> | undefined> = {
  'PUT /photos/:id': describeFileBody('image/jpeg'),
  'POST /ledger/preview': describeFileBody(WORKBOOK_MIME_TYPE),
  'POST /ledger/import': describeFileBody(WORKBOOK_MIME_TYPE),
};
