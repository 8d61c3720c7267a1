import { z } from 'zod';

import { ERROR_STATUSES, type ErrorCode } from '../errors';
import { ledgerReportSchema } from './ledgerSchemas';

const validationIssueSchema = z.object({ path: z.string(), message: z.string() });
export type ValidationIssue = z.output<typeof validationIssueSchema>;

export const errorResponseSchema = z
  .looseObject({
    errorCode: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string().describe('Technical English. A client shows its own translation of `errorCode`.'),
    issues: z.array(validationIssueSchema).optional().describe('With `invalid_request`, the fields that are invalid.'),
    retryAfterSeconds: z.int().optional().describe('With `rate_limited`.'),
    report: ledgerReportSchema.optional().describe('With `workbook_has_errors`.'),
  })
  .meta({ id: 'Error' });
export type ErrorResponse = z.output<typeof errorResponseSchema>;
