import { communityFieldsSchema } from '@lintel/domain';
import type { z } from 'zod';

import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useTranslate } from '@/hooks/useTranslate';

import { DoorIdCard } from './DoorIdCard';

type CommunityFields = z.output<typeof communityFieldsSchema>;

interface CommunityFormProps {
  title: string;
  initialFields?: CommunityFields;
  onSubmit: (fields: CommunityFields) => Promise<void>;
}

export function CommunityForm({ title, initialFields, onSubmit }: CommunityFormProps) {
  const t = useTranslate();
  const form = useZodForm(
    communityFieldsSchema,
    initialFields ?? { name: '', city: '', address: '', doorSystemSiteId: '' },
  );
  const { control } = form;
  return (
    <FormScreen title={title} form={form} submitLabel={t('common.save')} onSubmit={onSubmit}>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('communities.name')}
          autoCapitalize="words"
          autoFocus={!initialFields}
        />
        <TextField
          control={control}
          name="city"
          label={t('communities.city')}
          autoCapitalize="words"
          textContentType="addressCity"
        />
        <TextField
          control={control}
          name="address"
          label={t('communities.address')}
          placeholder={t('common.optional')}
          autoComplete="street-address"
        />
      </Card>
      <DoorIdCard control={control} name="doorSystemSiteId" label={t('communities.siteId')} />
    </FormScreen>
  );
}
