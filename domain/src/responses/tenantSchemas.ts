import { z } from 'zod';

export const idNumberResponseSchema = z.object({ idNumber: z.string() });
export type IdNumberResponse = z.output<typeof idNumberResponseSchema>;

export const repairLinkResponseSchema = z.object({ url: z.url() });
export type RepairLinkResponse = z.output<typeof repairLinkResponseSchema>;
