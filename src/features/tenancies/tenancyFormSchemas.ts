import {
  amountTextSchema,
  calendarDateSchema,
  createNumberTextSchema,
  identityDocumentSchema,
  nameSchema,
  occupantsSchema,
  type OperationPayload,
  optionalNoteSchema,
  phoneSchema,
} from '@lintel/domain';
import { z } from 'zod';

const occupantsTextSchema = createNumberTextSchema(occupantsSchema);

export const tenantFormSchema = z
  .object({ name: nameSchema, phone: phoneSchema, occupants: occupantsTextSchema })
  .and(identityDocumentSchema);

/** The term itself is checked by `useLeaseTermError`, so that its error shows as soon as a date is picked. */
export const leaseFormSchema = z.object({
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  rent: amountTextSchema,
  deposit: amountTextSchema,
  checkInMeterNote: optionalNoteSchema,
});

export const renewalFormSchema = leaseFormSchema.pick({ endDate: true, rent: true });

export const leaseCorrectionFormSchema = leaseFormSchema
  .omit({ checkInMeterNote: true })
  .extend({ occupants: occupantsTextSchema });

export type RenewalFields = z.output<typeof renewalFormSchema>;
export type LeaseCorrectionFields = z.output<typeof leaseCorrectionFormSchema>;
export type TenantFormValues = z.input<typeof tenantFormSchema>;
export type TenantFields = z.output<typeof tenantFormSchema>;
export type LeaseFormValues = z.input<typeof leaseFormSchema>;
export type LeaseFields = z.output<typeof leaseFormSchema>;
export type CheckInPayload = OperationPayload<'checkInTenant'>;
