import {
  amountTextSchema,
  calendarDateSchema,
  createNumberTextSchema,
  identityDocumentSchema,
  nameSchema,
  occupantsSchema,
  optionalNoteSchema,
  phoneSchema,
} from '@lintel/domain';
import { z } from 'zod';

export const tenantFormSchema = z
  .object({ name: nameSchema, phone: phoneSchema, occupants: createNumberTextSchema(occupantsSchema) })
  .and(identityDocumentSchema);

/** The term itself is checked by `useLeaseTermError`, so that its error shows as soon as a date is picked. */
export const leaseFormSchema = z.object({
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  rent: amountTextSchema,
  deposit: amountTextSchema,
  checkInMeterNote: optionalNoteSchema,
});

export type TenantFormValues = z.input<typeof tenantFormSchema>;
export type TenantFields = z.output<typeof tenantFormSchema>;
export type LeaseFormValues = z.input<typeof leaseFormSchema>;
export type LeaseFields = z.output<typeof leaseFormSchema>;
