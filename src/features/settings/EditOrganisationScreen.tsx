import { organisationUpdateSchema } from '@lintel/domain';

import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useChangedFields } from '@/components/form/useChangedFields';
import { useZodForm } from '@/components/form/useZodForm';
import { useToast } from '@/components/providers/ToastProvider';
import { useUpdateOrganisation } from '@/hooks/queries/useUpdateOrganisation';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';
import { closeScreen } from '@/services/navigation';

import { ConnectionRequiredBanner } from '../staff/ConnectionRequiredBanner';
import { ManagersOnly } from '../staff/ManagersOnly';
import { TimeZoneField } from './TimeZoneField';

function OrganisationForm() {
  const t = useTranslate();
  const showToast = useToast();
  const { organisation } = useAppSelector(selectProfile);
  const pickChangedFields = useChangedFields(organisation);
  const updateOrganisation = useUpdateOrganisation();
  const form = useZodForm(organisationUpdateSchema, { name: organisation.name, timeZone: organisation.timeZone });
  return (
    <FormScreen
      title={t('settings.organisation')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async (fields) => {
        const changedFields = pickChangedFields(fields);
        if (changedFields) {
          await updateOrganisation.mutateAsync(changedFields);
          showToast(t('staff.saved'));
        }
        closeScreen();
      }}
    >
      <ConnectionRequiredBanner />
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t('auth.organisationName')}
          autoCapitalize="words"
          isLast
        />
        <TimeZoneField />
      </Card>
    </FormScreen>
  );
}

export function EditOrganisationScreen() {
  const t = useTranslate();
  return (
    <ManagersOnly title={t('settings.organisation')}>
      <OrganisationForm />
    </ManagersOnly>
  );
}
