import { emailSchema, INVITATION_LIFETIME_DAYS, memberFieldsSchema, phoneSchema, toContact } from '@lintel/domain';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { EmailField } from '@/components/form/EmailField';
import { FormScreen } from '@/components/form/FormScreen';
import { PhoneField } from '@/components/form/PhoneField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useSendInvitation } from '@/hooks/queries/useInvitations';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectCommunities, selectProfile } from '@/redux/selectors';
import { closeScreen } from '@/services/navigation';

import { CONTACT_METHODS } from '../auth/contactMethods';
import { AccessFields } from './AccessFields';
import { ConnectionRequiredBanner } from './ConnectionRequiredBanner';
import { ManagersOnly } from './ManagersOnly';

/** Only the address of the chosen method is validated. The other keeps its text. */
const formSchema = z.discriminatedUnion('method', [
  memberFieldsSchema.extend({ method: z.literal('phone'), phone: phoneSchema, email: z.string() }),
  memberFieldsSchema.extend({ method: z.literal('email'), phone: z.string(), email: emailSchema }),
]);

function InviteForm() {
  const t = useTranslate();
  const { organisation } = useAppSelector(selectProfile);
  const communityIds = useAppSelector(selectCommunities).map(({ id }) => id);
  const sendInvitation = useSendInvitation();
  const form = useZodForm(formSchema, {
    displayName: '',
    method: 'phone',
    phone: '',
    email: '',
    role: 'staff',
    communityIds: communityIds.length === 1 ? communityIds : [],
  });
  const { control } = form;
  const selectedMethod = useWatch({ control, name: 'method' });
  const hint = t('staff.addressHint', { dayCount: INVITATION_LIFETIME_DAYS });

  return (
    <FormScreen
      title={t('staff.inviteTitle')}
      subtitle={organisation.name}
      form={form}
      submitLabel={t('staff.sendInvitation')}
      onSubmit={async ({ method, phone, email, ...fields }) => {
        await sendInvitation.mutateAsync({ ...toContact(method === 'phone' ? phone : email), ...fields });
        closeScreen();
      }}
    >
      <ConnectionRequiredBanner />
      <Card>
        <TextField
          control={control}
          name="displayName"
          label={t('staff.name')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <ChoiceField
          control={control}
          name="method"
          label={t('staff.inviteBy')}
          options={CONTACT_METHODS.map((value) => ({ value, label: t(`auth.methods.${value}`) }))}
        />
        {selectedMethod === 'phone' ? (
          <PhoneField control={control} name="phone" label={t('auth.phoneNumber')} hint={hint} isLast />
        ) : (
          <EmailField control={control} name="email" label={t('auth.emailAddress')} hint={hint} isLast />
        )}
      </Card>
      <AccessFields />
    </FormScreen>
  );
}

export function InviteScreen() {
  const t = useTranslate();
  return (
    <ManagersOnly title={t('staff.inviteTitle')}>
      <InviteForm />
    </ManagersOnly>
  );
}
