import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import { useToast } from '@/components/providers/ToastProvider';
import { Text } from '@/components/Text';
import { useCreateOrganisation } from '@/hooks/queries/useCreateOrganisation';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';

import { NewOrganisationFields, newOrganisationSchema } from '../auth/NewOrganisationFields';
import { ConnectionRequiredBanner } from '../staff/ConnectionRequiredBanner';

export function NewOrganisationScreen() {
  const t = useTranslate();
  const showToast = useToast();
  const { displayName } = useAppSelector(selectProfile).member;
  const createOrganisation = useCreateOrganisation();
  const form = useZodForm(newOrganisationSchema, { name: '', displayName });
  return (
    <FormScreen
      title={t('settings.newOrganisation')}
      form={form}
      submitLabel={t('settings.createOrganisation')}
      onSubmit={async (fields) => {
        await createOrganisation.mutateAsync(fields);
        showToast(t('settings.nowIn', { name: fields.name }));
      }}
    >
      <ConnectionRequiredBanner />
      <Card>
        <NewOrganisationFields control={form.control} />
      </Card>
      <Text variant="caption" color="muted" align="center">
        {t('settings.organisationsHint')}
      </Text>
    </FormScreen>
  );
}
