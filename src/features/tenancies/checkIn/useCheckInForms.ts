import { formatAmount, formatPhone, getPresetEndDate, type Room } from '@lintel/domain';
import { useFormState } from 'react-hook-form';

import { maskResidentId } from '@/components/form/masks';
import { useZodForm } from '@/components/form/useZodForm';
import { useDevice } from '@/hooks/useDevice';
import { useAppSelector } from '@/redux/hooks';
import { selectToday } from '@/redux/selectors';

import {
  type CheckInPayload,
  type LeaseFields,
  leaseFormSchema,
  type TenantFields,
  tenantFormSchema,
} from '../tenancyFormSchemas';
import type { CheckInValues } from './draftStorage';
import { useOccupantAccess } from './useOccupantAccess';

const DEFAULT_TERM_MONTHS = 12;

/**
 * The forms of the three steps. `rejectedPayload` restores the input and the ids of a rejected check-in.
 * `draftValues` is later input, and takes precedence.
 */
export function useCheckInForms(
  room: Room,
  rejectedPayload: CheckInPayload | undefined,
  draftValues: CheckInValues | undefined,
) {
  const today = useAppSelector(selectToday);
  const { createId } = useDevice().cryptography;
  const rejectedTenant = rejectedPayload?.tenant;
  const roomRent = room.rentMonthly === null ? '' : formatAmount(room.rentMonthly);

  const tenantForm = useZodForm(tenantFormSchema, {
    name: rejectedTenant?.name ?? '',
    phone: formatPhone(rejectedTenant?.phone ?? ''),
    documentType: rejectedTenant?.documentType ?? 'resident_id',
    idNumber:
      rejectedTenant?.documentType === 'resident_id'
        ? maskResidentId(rejectedTenant.idNumber)
        : (rejectedTenant?.idNumber ?? ''),
    occupants: String(rejectedPayload?.occupants ?? 1),
    ...draftValues?.tenant,
  });
  const leaseForm = useZodForm(leaseFormSchema, {
    startDate: rejectedPayload?.startDate ?? today,
    endDate: rejectedPayload?.endDate ?? getPresetEndDate(today, DEFAULT_TERM_MONTHS),
    rent: rejectedPayload ? formatAmount(rejectedPayload.rent) : roomRent,
    deposit: rejectedPayload ? formatAmount(rejectedPayload.deposit) : roomRent,
    checkInMeterNote: rejectedPayload?.checkInMeterNote ?? '',
    ...draftValues?.lease,
  });
  const access = useOccupantAccess(rejectedPayload, draftValues?.occupants);
  const isTenantDirty = useFormState({ control: tenantForm.control }).isDirty;
  const isLeaseDirty = useFormState({ control: leaseForm.control }).isDirty;
  const isAccessDirty = useFormState({ control: access.form.control }).isDirty;
  const isDirty = isTenantDirty || isLeaseDirty || isAccessDirty;

  function getValues(): CheckInValues {
    return { tenant: tenantForm.getValues(), lease: leaseForm.getValues(), ...access.form.getValues() };
  }

  /** Resolves to null when the access step is invalid. */
  async function buildPayload(tenantFields: TenantFields, lease: LeaseFields): Promise<CheckInPayload | null> {
    const credentials = await access.buildRequests(tenantFields);
    if (!credentials) return null;
    const { occupants, ...tenant } = tenantFields;
    return {
      tenancyId: rejectedPayload?.tenancyId ?? createId(),
      roomId: room.id,
      tenant: { tenantId: rejectedTenant?.tenantId ?? createId(), ...tenant },
      occupants,
      ...lease,
      credentials,
    };
  }

  return { tenantForm, leaseForm, access, isDirty, getValues, buildPayload };
}
