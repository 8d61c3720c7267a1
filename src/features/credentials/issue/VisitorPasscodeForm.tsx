import type { Room } from '@lintel/domain';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { usePermission } from '@/hooks/usePermission';
import { formatRoomAddress, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectNow, selectTimeZone } from '@/redux/selectors';

import {
  buildVisitorFormValues,
  type VisitorFields,
  visitorFormSchema,
  type VisitorPayload,
} from './visitorFormSchema';
import { VisitPeriodFields } from './VisitPeriodFields';

const PURPOSES = ['viewing', 'cleaner', 'repairer'] as const;

interface VisitorPasscodeFormProps {
  room: Room;
  rejectedPayload: VisitorPayload | undefined;
  onSubmit: (fields: VisitorFields) => Promise<void>;
}

export function VisitorPasscodeForm({ room, rejectedPayload, onSubmit }: VisitorPasscodeFormProps) {
  const t = useTranslate();
  const location = useRoomLocation(room.id);
  const canManage = usePermission('manageCredentials');
  const now = useAppSelector(selectNow);
  const timeZone = useAppSelector(selectTimeZone);
  const form = useZodForm(visitorFormSchema, buildVisitorFormValues(rejectedPayload, now, timeZone));
  const holderName = useWatch({ control: form.control, name: 'holderName' });
  const purposeNames = PURPOSES.map((purpose) => t(`access.visitor.purposes.${purpose}`));
  const isOccupied = room.status === 'occupied';

  return (
    <FormScreen
      title={t('credentials.visitorPasscode')}
      subtitle={location && formatRoomAddress(location)}
      form={form}
      submitLabel={t('access.visitor.submit')}
      isSubmitDisabled={isOccupied && !canManage}
      onSubmit={onSubmit}
    >
      {isOccupied && (
        <Banner
          tone="warning"
          icon="home"
          title={t('access.visitor.occupied')}
          message={canManage ? t('access.visitor.occupiedWarning') : t('access.visitor.occupiedForbidden')}
        />
      )}
      <Card>
        <TextField
          control={form.control}
          name="holderName"
          label={t('access.visitor.name')}
          icon="person-outline"
          autoComplete="off"
          autoCapitalize="words"
          isLast
        />
        <ChipGroup label={t('access.visitor.commonPurposes')}>
          {purposeNames.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === holderName}
              onPress={() => form.setValue('holderName', name, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ChipGroup>
      </Card>
      <VisitPeriodFields form={form} />
    </FormScreen>
  );
}
