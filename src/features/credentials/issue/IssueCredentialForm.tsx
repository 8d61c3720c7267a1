import {
  calendarDateSchema,
  findEndDateOverrideError,
  nameSchema,
  type OperationPayload,
  type Tenancy,
} from '@lintel/domain';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useDevice } from '@/hooks/useDevice';
import { useFormatters } from '@/hooks/useFormatters';
import { formatRoomAddress, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTenant } from '@/hooks/useTenancy';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectToday } from '@/redux/selectors';

import { useFacePhotoCleanup } from '../biometrics/useFacePhotoCleanup';
import { accessChoiceSchema, buildRequest, listPhotoIds, restoreChoices } from './accessChoice';
import { AccessChoices } from './AccessChoices';

export type IssuePayload = OperationPayload<'issueCredential'>;

const END_OPTIONS = ['lease', 'earlier'] as const;

const formSchema = z.object({
  holderName: nameSchema,
  choice: accessChoiceSchema,
  end: z.enum(END_OPTIONS),
  lastDay: calendarDateSchema,
});

interface IssueCredentialFormProps {
  tenancy: Tenancy;
  rejectedPayload: IssuePayload | undefined;
  onSubmit: (payload: IssuePayload) => Promise<void>;
}

export function IssueCredentialForm({ tenancy, rejectedPayload, onSubmit }: IssueCredentialFormProps) {
  const t = useTranslate();
  const { formatDate } = useFormatters();
  const { createId, getRandomBytes } = useDevice().cryptography;
  const today = useAppSelector(selectToday);
  const location = useRoomLocation(tenancy.roomId);
  const tenant = useTenant(tenancy);
  const [restoredChoice] = rejectedPayload ? restoreChoices([rejectedPayload]) : [];
  const form = useZodForm(formSchema, {
    holderName: rejectedPayload?.holderName ?? tenant?.name ?? '',
    choice: restoredChoice ?? { type: 'passcode' },
    end: rejectedPayload?.endDateOverride ? 'earlier' : 'lease',
    lastDay: rejectedPayload?.endDateOverride ?? tenancy.endDate,
  });
  const { control } = form;
  const [typedName, choice, end, lastDay] = useWatch({ control, name: ['holderName', 'choice', 'end', 'lastDay'] });
  useFacePhotoCleanup(listPhotoIds([choice]));

  const isOverdue = tenancy.endDate < today;
  const endDateOverride = end === 'earlier' ? lastDay : null;
  const lastDayError = lastDay < today ? 'validity_expired' : findEndDateOverrideError(lastDay, tenancy);

  function submitForm({ holderName }: z.output<typeof formSchema>): Promise<void> {
    const holder = { credentialId: rejectedPayload?.credentialId ?? createId(), holderName };
    return onSubmit({ tenancyId: tenancy.id, endDateOverride, ...buildRequest(choice, holder, getRandomBytes) });
  }

  return (
    <FormScreen
      title={t('access.issue.title')}
      subtitle={location && formatRoomAddress(location)}
      form={form}
      submitLabel={t('access.issue.submit')}
      isSubmitDisabled={isOverdue || (endDateOverride !== null && lastDayError !== null)}
      onSubmit={submitForm}
    >
      {isOverdue && (
        <Banner
          tone="warning"
          icon="calendar"
          title={t('access.issue.leaseOverdue')}
          message={t('access.issue.leaseOverdueMessage')}
          onPress={() => router.push({ pathname: '/lease/renew', params: { tenancyId: tenancy.id } })}
        />
      )}
      <Card>
        <TextField
          control={control}
          name="holderName"
          label={t('access.issue.holderName')}
          icon="person-outline"
          autoComplete="off"
          autoCapitalize="words"
          isLast
        />
        <Field label={t('access.issue.method')}>
          <AccessChoices
            holderName={typedName.trim() || t('access.issue.unnamedHolder')}
            choices={[choice]}
            onSelect={(selectedChoice) => form.setValue('choice', selectedChoice, { shouldDirty: true })}
          />
        </Field>
      </Card>
      <Card>
        <ChoiceField
          control={control}
          name="end"
          label={t('access.issue.ends')}
          options={END_OPTIONS.map((value) => ({ value, label: t(`access.issue.endOptions.${value}`) }))}
          hint={end === 'lease' ? t('access.issue.leaseHint', { date: formatDate(tenancy.endDate) }) : undefined}
        />
        {end === 'earlier' && (
          <DateField
            control={control}
            name="lastDay"
            label={t('access.issue.lastDay')}
            hint={t('access.issue.lastDayHint')}
            error={lastDayError && t(`errors.${lastDayError}`)}
          />
        )}
      </Card>
    </FormScreen>
  );
}
