import { z } from 'zod';

import { DOCUMENT_TYPES } from '../entities';
import { shortTextSchema } from '../input/fieldSchemas';
import { isResidentId, normalizeIdNumber } from '../input/idNumber';
import { reportCode } from '../input/validation';

export const identityDocumentSchema = z
  .object({
    documentType: z.enum(DOCUMENT_TYPES),
    idNumber: shortTextSchema.overwrite(normalizeIdNumber).min(1, reportCode('required')),
  })
  .refine(({ documentType, idNumber }) => documentType === 'other' || isResidentId(idNumber), {
    path: ['idNumber'],
    ...reportCode('invalid_resident_id'),
  });
