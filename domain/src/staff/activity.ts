import { z } from 'zod';

import { idSchema } from '../input/fieldSchemas';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export const activityQuerySchema = z.object({
  communityId: idSchema.optional(),
  memberId: idSchema.optional(),
  /** The `nextCursor` of the previous page. */
  cursor: z.coerce.number().int().positive().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type ActivityQuery = z.output<typeof activityQuerySchema>;
