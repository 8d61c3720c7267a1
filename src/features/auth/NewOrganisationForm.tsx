import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useZodForm } from '@/components/form/useZodForm';
import { useCreateOrganisation } from '@/hooks/queries/useCreateOrganisation';
import { useAction } from '@/hooks/useAction';
import { useTranslate } from '@/hooks/useTranslate';

import { NewOrganisationFields, newOrganisationSchema } from './NewOrganisationFields';

export function NewOrganisationForm() {
  const t = useTranslate();
  const { control, handleSubmit } = useZodForm(newOrganisationSchema, { name: '', displayName: '' });
  const createOrganisation = useCreateOrganisation();
  const submission = useAction(() => handleSubmit((values) => createOrganisation.mutateAsync(values))());
  return (
    <>
      <NewOrganisationFields control={control} />
      <ErrorBanner error={submission.error} />
      <Button label={t('auth.createOrganisation')} isLoading={submission.isPending} onPress={submission.run} />
    </>
  );
}
