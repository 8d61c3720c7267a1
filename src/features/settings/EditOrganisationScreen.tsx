import { organisationUpdateSchema } from '@lintel/domain';

import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useChangedFields } from '@/components/form/useChangedFields';
import { useZodForm } from '@/components/form/useZodForm';
import { useUpdateOrganisation } from '@/hooks/queries/useUpdateOrganisation';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';

import { ConnectionRequiredBanner } from '../staff/ConnectionRequiredBanner';
import { ManagersOnly } from '../staff/ManagersOnly';
import { useSaveAndClose } from '../staff/useSaveAndClose';
import { TimeZoneField } from './TimeZoneField';

function OrganisationForm() {
  const t = useTranslate();
  const { organisation } = useAppSelector(selectProfile);
  const pickChangedFields = useChangedFields(organisation);
  const saveAndClose = useSaveAndClose(useUpdateOrganisation().mutateAsync);
  const form = useZodForm(organisationUpdateSchema, { name: organisation.name, timeZone: organisation.timeZone });
  return (
    <FormScreen
      title={t('settings.organisation')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(fields) => saveAndClose(pickChangedFields(fields))}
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
