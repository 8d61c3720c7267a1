import { memberFieldsSchema } from '@lintel/domain';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useChangedFields } from '@/components/form/useChangedFields';
import { useZodForm } from '@/components/form/useZodForm';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useUpdateMember } from '@/hooks/queries/useMembers';
import { useTranslate } from '@/hooks/useTranslate';
import { areListsEqual } from '@/redux/selectors';

import { AccessFields } from './AccessFields';
import { ConnectionRequiredBanner } from './ConnectionRequiredBanner';
import { type RouteMember, useRouteMember } from './useRouteMember';
import { useSaveAndClose } from './useSaveAndClose';

function MemberForm({ member, isViewer, canManage, isLastManager }: RouteMember) {
  const t = useTranslate();
  const saveAndClose = useSaveAndClose(useUpdateMember(member.id).mutateAsync);
  const pickChangedFields = useChangedFields(member);
  const [originalScope] = useState(member.communityIds);
  const { displayName, role } = member;
  const form = useZodForm(memberFieldsSchema, { displayName, role, communityIds: originalScope });

  return (
    <FormScreen
      title={isViewer ? t('staff.editProfile') : t('staff.editMember')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={({ communityIds, ...fields }) => {
        const isScopeChanged = !areListsEqual(communityIds, originalScope);
        return saveAndClose(pickChangedFields(isScopeChanged ? { ...fields, communityIds } : fields));
      }}
    >
      <ConnectionRequiredBanner />
      <Card>
        <TextField
          control={form.control}
          name="displayName"
          label={t('staff.name')}
          hint={t('staff.nameHint')}
          autoCapitalize="words"
          isLast
        />
      </Card>
      {isLastManager && (
        <Banner
          tone="info"
          icon="shield-checkmark"
          title={t('staff.lastManager')}
          message={t('staff.lastManagerMessage')}
        />
      )}
      {canManage && !isLastManager && <AccessFields />}
    </FormScreen>
  );
}

export function EditMemberScreen() {
  const t = useTranslate();
  const routeMember = useRouteMember();
  return routeMember ? <MemberForm {...routeMember} /> : <MissingRecordScreen title={t('staff.editMember')} />;
}
