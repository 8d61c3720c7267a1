import { nameSchema, optionalNameSchema } from '@lintel/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useAuth } from '@/components/providers/AuthProvider';
import { useCreateOrganisation } from '@/hooks/queries/useCreateOrganisation';
import { useAction } from '@/hooks/useAction';

import { AuthScreen } from './AuthScreen';

const formSchema = z.object({ name: nameSchema, displayName: optionalNameSchema });

/** For an account that belongs to no organisation yet. */
export function WelcomeScreen() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(formSchema, { name: '', displayName: '' });
  const createOrganisation = useCreateOrganisation();
  const submission = useAction(() => handleSubmit((values) => createOrganisation.mutateAsync(values))());
  const signingOut = useAction(useAuth().signOut);

  return (
    <AuthScreen title={t('auth.welcome')} message={t('auth.welcomeMessage')}>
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
        onSubmitEditing={submission.run}
      />
      <ErrorBanner error={submission.error ?? signingOut.error} />
      <Button label={t('auth.createOrganisation')} isLoading={submission.isPending} onPress={submission.run} />
      <Button label={t('auth.signOut')} variant="text" isCompact onPress={signingOut.run} />
    </AuthScreen>
  );
}
