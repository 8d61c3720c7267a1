import { LIMITS } from '@lintel/domain';
import { type Control, useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import { PhoneField } from '@/components/form/PhoneField';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';

import { DocumentTypeField, IdNumberField } from '../DocumentFields';
import type { TenantFields, TenantFormValues } from '../tenancyFormSchemas';

export function TenantStep({ control }: { control: Control<TenantFormValues, unknown, TenantFields> }) {
  const t = useTranslate();
  const documentType = useWatch({ control, name: 'documentType' });
  // Autofill is off, because it would offer the manager's own details.
  const fieldProps = { control, autoComplete: 'off', autoCorrect: false } as const;
  return (
    <Card>
      <Text variant="heading">{t('checkIn.tenantDetails')}</Text>
      <TextField {...fieldProps} name="name" label={t('checkIn.name')} icon="person-outline" autoCapitalize="words" />
      <PhoneField {...fieldProps} name="phone" label={t('checkIn.phone')} />
      <DocumentTypeField control={control} name="documentType" />
      <IdNumberField control={control} name="idNumber" documentType={documentType} />
      <StepperField control={control} name="occupants" label={t('checkIn.headcount')} max={LIMITS.occupants} />
    </Card>
  );
}
