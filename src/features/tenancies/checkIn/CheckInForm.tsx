import { isNotDeleted, type Room } from '@lintel/domain';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormLayout } from '@/components/form/FormLayout';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { useAction } from '@/hooks/useAction';
import { formatRoomAddress, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';

import { SaveDraftContext } from '../../credentials/biometrics/SaveDraftContext';
import { RevocationWarning } from '../../credentials/RevocationWarning';
import { RoomPicker } from '../../rooms/RoomPicker';
import {
  type CheckInPayload,
  type LeaseFields,
  leaseFormSchema,
  type TenantFields,
  tenantFormSchema,
} from '../tenancyFormSchemas';
import { AccessStep } from './AccessStep';
import type { CheckInValues } from './draftStorage';
import { LeaseStep, useLeaseTermError } from './LeaseStep';
import { StepIndicator } from './StepIndicator';
import { TenantStep } from './TenantStep';
import { useSaveDraft } from './useCheckInDraft';
import { useCheckInForms } from './useCheckInForms';

/** The present step, with the valid results of the steps before it. */
type Progress =
  | { step: 'tenant' }
  | { step: 'lease'; tenant: TenantFields }
  | { step: 'access'; tenant: TenantFields; lease: LeaseFields };

/** A draft is saved in the access step, and resumes there while the steps before it are still valid. */
function getInitialProgress(draftValues: CheckInValues | undefined): Progress {
  const tenant = draftValues && tenantFormSchema.safeParse(draftValues.tenant).data;
  const lease = draftValues && leaseFormSchema.safeParse(draftValues.lease).data;
  return tenant && lease ? { step: 'access', tenant, lease } : { step: 'tenant' };
}

interface CheckInFormProps {
  room: Room;
  rejectedPayload: CheckInPayload | undefined;
  draftValues: CheckInValues | undefined;
  onRoomChange: (roomId: string) => void;
  onSubmit: (payload: CheckInPayload) => Promise<void>;
}

export function CheckInForm({ room, rejectedPayload, draftValues, onRoomChange, onSubmit }: CheckInFormProps) {
  const t = useTranslate();
  const location = useRoomLocation(room.id);
  const { tenantForm, leaseForm, access, isDirty, getValues, buildPayload } = useCheckInForms(
    room,
    rejectedPayload,
    draftValues,
  );
  const saveDraft = useSaveDraft(room.id, getValues);
  const [progress, setProgress] = useState(() => getInitialProgress(draftValues));
  const [isPickingRoom, setIsPickingRoom] = useState(false);
  const termError = useLeaseTermError(leaseForm);

  function stepBack(): void {
    if (isPickingRoom) setIsPickingRoom(false);
    else setProgress(progress.step === 'access' ? { step: 'lease', tenant: progress.tenant } : { step: 'tenant' });
  }
  const leaveGuard = useLeaveGuard({
    isGuarded: isDirty || draftValues !== undefined,
    onStepBack: isPickingRoom || progress.step !== 'tenant' ? stepBack : undefined,
  });

  const advancing = useAction(async () => {
    switch (progress.step) {
      case 'tenant':
        return tenantForm.handleSubmit((tenant) => setProgress({ step: 'lease', tenant }))();
      case 'lease':
        return leaseForm.handleSubmit((lease) => setProgress({ ...progress, step: 'access', lease }))();
      case 'access': {
        const payload = await buildPayload(progress.tenant, progress.lease);
        if (payload) await leaveGuard.runUnguarded(() => onSubmit(payload));
      }
    }
  });

  if (isPickingRoom) {
    return (
      <RoomPicker
        title={t('checkIn.chooseRoom')}
        status="vacant"
        onClose={stepBack}
        onSelect={(roomId) => {
          onRoomChange(roomId);
          setIsPickingRoom(false);
        }}
      />
    );
  }
  // The check-in's own edit occupies the room a moment before the flow moves on.
  const isRoomAvailable = (room.status === 'vacant' && isNotDeleted(room)) || advancing.isPending;
  return (
    <FormLayout
      // Each step starts scrolled to its top.
      key={progress.step}
      title={t('checkIn.title')}
      subtitle={location && formatRoomAddress(location)}
      accessory={<StepIndicator step={progress.step} />}
      onClose={leaveGuard.requestClose}
      error={advancing.error}
      actions={
        <>
          {progress.step !== 'tenant' && (
            <Button label={t('common.back')} variant="outline" isFlexible onPress={stepBack} />
          )}
          <Button
            label={progress.step === 'access' ? t('common.confirm') : t('common.next')}
            isFlexible
            isDisabled={progress.step !== 'tenant' && termError !== null}
            isLoading={progress.step === 'access' && advancing.isPending}
            onPress={advancing.run}
          />
        </>
      }
    >
      {!isRoomAvailable && (
        <Banner
          tone="warning"
          icon="bed"
          title={t('checkIn.roomTaken')}
          message={t('checkIn.chooseAnotherRoom')}
          onPress={() => setIsPickingRoom(true)}
        />
      )}
      <RevocationWarning roomId={room.id} />
      {progress.step === 'tenant' && <TenantStep control={tenantForm.control} />}
      {progress.step === 'lease' && <LeaseStep form={leaseForm} />}
      {progress.step === 'access' && (
        <SaveDraftContext value={saveDraft}>
          <AccessStep access={access} tenant={progress.tenant} lease={progress.lease} />
        </SaveDraftContext>
      )}
      {leaveGuard.dialog}
    </FormLayout>
  );
}
