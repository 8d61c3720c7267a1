import { DOCUMENT_TYPES, hasWrongCheckCharacter, LIMITS, normalizeIdNumber } from '@lintel/domain';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { maskResidentId } from '@/components/form/masks';
import { PhoneField } from '@/components/form/PhoneField';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';

import type { TenantFields, TenantFormValues } from '../tenancyFormSchemas';

export function TenantStep({ control }: { control: Control<TenantFormValues, unknown, TenantFields> }) {
  const { t } = useTranslation();
  const [documentType, idNumber] = useWatch({ control, name: ['documentType', 'idNumber'] });
  const isResidentId = documentType === 'resident_id';
  // Autofill is off, because it would offer the manager's own details.
  const fieldProps = { control, autoComplete: 'off', autoCorrect: false } as const;
  return (
    <Card>
      <Text variant="heading">{t('checkIn.tenantDetails')}</Text>
      <TextField {...fieldProps} name="name" label={t('checkIn.name')} icon="person-outline" autoCapitalize="words" />
      <PhoneField {...fieldProps} name="phone" label={t('checkIn.phone')} />
      <ChoiceField
        control={control}
        name="documentType"
        label={t('checkIn.documentType')}
        options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`checkIn.documentTypes.${value}`) }))}
      />
      <TextField
        {...fieldProps}
        name="idNumber"
        label={t('checkIn.idNumber')}
        icon="card-outline"
        autoCapitalize="characters"
        // A number pad has no X.
        keyboardType={isResidentId ? 'numbers-and-punctuation' : 'default'}
        formatText={isResidentId ? maskResidentId : undefined}
        warning={isResidentId && hasWrongCheckCharacter(normalizeIdNumber(idNumber)) && t('checkIn.checkCharacter')}
      />
      <StepperField control={control} name="occupants" label={t('checkIn.headcount')} max={LIMITS.occupants} />
    </Card>
  );
}
