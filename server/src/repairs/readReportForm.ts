import { DomainError } from '@lintel/domain';
import type { FastifyRequest } from 'fastify';

import { MAX_UPLOAD_MEGABYTES, PHOTOS_PER_REPORT } from './tenantPhotos';

const MULTIPART_LIMITS = {
  fields: 10,
  fieldSize: 64 * 1024,
  files: PHOTOS_PER_REPORT,
  fileSize: MAX_UPLOAD_MEGABYTES * 1024 * 1024,
};

export type FormValues = Partial<Record<string, string>>;

interface ReportForm {
  values: FormValues;
  uploads: Buffer[];
  /** Returned instead of thrown, so that the page can show it together with `values`. */
  uploadError: DomainError | null;
}

function toUploadError({ server: { multipartErrors } }: FastifyRequest, error: unknown): DomainError {
  if (error instanceof multipartErrors.RequestFileTooLargeError) {
    return new DomainError('photo_too_large', `a file exceeds ${MULTIPART_LIMITS.fileSize} bytes`);
  }
  if (error instanceof multipartErrors.FilesLimitError) {
    return new DomainError('photo_limit_exceeded', `the form has more than ${PHOTOS_PER_REPORT} files`);
  }
  return new DomainError('invalid_request', 'the body is not a complete multipart/form-data form');
}

/** The page sends its text fields before its files, so `values` is complete even when a file is refused. */
export async function readReportForm(request: FastifyRequest): Promise<ReportForm> {
  const form: ReportForm = { values: {}, uploads: [], uploadError: null };
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      if (part.type === 'field') {
        form.values[part.fieldname] = String(part.value).replaceAll('\r\n', '\n');
      } else {
        const upload = await part.toBuffer();
        // A browser sends an empty part for each file input that was left empty.
        if (upload.length > 0) form.uploads.push(upload);
      }
    }
  } catch (error) {
    form.uploadError = toUploadError(request, error);
    // The rest of the body is discarded, since a browser shows no response until its upload has ended.
    request.raw.unpipe().resume();
  }
  return form;
}
