import { nameSchema, optionalNameSchema } from '@lintel/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { useTranslate } from '@/hooks/useTranslate';

export const newOrganisationSchema = z.object({ name: nameSchema, displayName: optionalNameSchema });

interface NewOrganisationFieldsProps {
  control: Control<z.input<typeof newOrganisationSchema>, unknown, z.output<typeof newOrganisationSchema>>;
}

export function NewOrganisationFields({ control }: NewOrganisationFieldsProps) {
  const t = useTranslate();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('auth.organisationName')}
        placeholder={t('auth.organisationPlaceholder')}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="displayName"
        label={t('auth.yourName')}
        placeholder={t('common.optional')}
        autoComplete="name"
        autoCapitalize="words"
        isLast
      />
    </>
  );
}
