import { buildingFieldsSchema, createNumberTextSchema, floorSchema } from '@lintel/domain';
import type { z } from 'zod';

import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useTranslate } from '@/hooks/useTranslate';

import { DoorIdCard } from './DoorIdCard';

const formSchema = buildingFieldsSchema.extend({ floors: createNumberTextSchema(floorSchema) });
type BuildingFields = z.output<typeof formSchema>;

interface BuildingFormProps {
  title: string;
  communityName: string | undefined;
  initialFields?: BuildingFields;
  onSubmit: (fields: BuildingFields) => Promise<void>;
}

export function BuildingForm({ title, communityName, initialFields, onSubmit }: BuildingFormProps) {
  const t = useTranslate();
  const form = useZodForm(formSchema, {
    name: initialFields?.name ?? '',
    floors: String(initialFields?.floors ?? ''),
    gatewayId: initialFields?.gatewayId ?? '',
  });
  const { control } = form;
  return (
    <FormScreen title={title} subtitle={communityName} form={form} submitLabel={t('common.save')} onSubmit={onSubmit}>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('communities.buildingName')}
          placeholder={t('communities.buildingPlaceholder')}
          autoCapitalize="words"
          autoFocus={!initialFields}
        />
        <TextField control={control} name="floors" label={t('communities.floors')} keyboardType="number-pad" />
      </Card>
      <DoorIdCard control={control} name="gatewayId" label={t('communities.gatewayId')} />
    </FormScreen>
  );
}
