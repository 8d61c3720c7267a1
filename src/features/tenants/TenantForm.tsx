import {
  allowBlankText,
  formatPhone,
  identityDocumentSchema,
  nameSchema,
  normalizeIdNumber,
  type OperationPayload,
  optionalNoteSchema,
  phoneSchema,
  type Tenant,
} from '@lintel/domain';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { PhoneField } from '@/components/form/PhoneField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useTranslate } from '@/hooks/useTranslate';

import { DocumentTypeField, IdNumberField } from '../tenancies/DocumentFields';

/** A blank ID number, or a blank phone number where none is stored, is left out of the output. */
function createFormSchema(tenant: Tenant) {
  return z
    .object({
      name: nameSchema,
      phone: tenant.phone === null ? allowBlankText(phoneSchema) : phoneSchema,
      documentType: identityDocumentSchema.shape.documentType,
      idNumber: z.string().overwrite(normalizeIdNumber),
      note: optionalNoteSchema,
    })
    .superRefine((values, context) => {
      if (values.idNumber === '' && values.documentType === tenant.documentType) return;
      for (const { path, message } of identityDocumentSchema.safeParse(values).error?.issues ?? []) {
        context.addIssue({ code: 'custom', path, message });
      }
    })
    .transform(({ phone, idNumber, ...fields }) => ({
      ...fields,
      ...(phone !== null && { phone }),
      ...(idNumber !== '' && { idNumber }),
    }));
}

interface TenantFormProps {
  tenant: Tenant;
  rejectedPayload?: OperationPayload<'updateTenant'>;
  onSubmit: (fields: z.output<ReturnType<typeof createFormSchema>>) => Promise<void>;
}

export function TenantForm({ tenant, rejectedPayload, onSubmit }: TenantFormProps) {
  const t = useTranslate();
  const initialFields = { ...tenant, ...rejectedPayload };
  const form = useZodForm(createFormSchema(tenant), {
    name: initialFields.name,
    phone: formatPhone(initialFields.phone ?? ''),
    documentType: initialFields.documentType,
    idNumber: initialFields.idNumber ?? '',
    note: initialFields.note ?? '',
  });
  const { control } = form;
  const documentType = useWatch({ control, name: 'documentType' });
  const lastFour = documentType === tenant.documentType ? tenant.idNumberLastFour : null;
  // Autofill is off, because it would offer the manager's own details.
  const fieldProps = { control, autoComplete: 'off', autoCorrect: false } as const;

  return (
    <FormScreen
      title={t('tenants.editDetails')}
      subtitle={tenant.name}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={onSubmit}
    >
      <Card>
        <TextField {...fieldProps} name="name" label={t('checkIn.name')} icon="person-outline" autoCapitalize="words" />
        <PhoneField {...fieldProps} name="phone" label={t('checkIn.phone')} />
        <DocumentTypeField control={control} name="documentType" />
        <IdNumberField
          control={control}
          name="idNumber"
          documentType={documentType}
          hint={lastFour ? t('tenants.keepIdNumber', { lastFour }) : undefined}
        />
        <TextField
          control={control}
          name="note"
          label={t('tenants.note')}
          placeholder={t('common.optional')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
