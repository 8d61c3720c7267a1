import { memberFieldsSchema } from '@lintel/domain';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useChangedFields } from '@/components/form/useChangedFields';
import { useZodForm } from '@/components/form/useZodForm';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useToast } from '@/components/providers/ToastProvider';
import { useUpdateMember } from '@/hooks/queries/useMembers';
import { useTranslate } from '@/hooks/useTranslate';
import { areListsEqual } from '@/redux/selectors';
import { closeScreen } from '@/services/navigation';

import { AccessFields } from './AccessFields';
import { ConnectionRequiredBanner } from './ConnectionRequiredBanner';
import { type RouteMember, useRouteMember } from './useRouteMember';

function MemberForm({ member, isViewer, canManage, isLastManager }: RouteMember) {
  const t = useTranslate();
  const showToast = useToast();
  const updateMember = useUpdateMember(member.id);
  const pickChangedFields = useChangedFields(member);
  const [originalScope] = useState(member.communityIds);
  const { displayName, role } = member;
  const form = useZodForm(memberFieldsSchema, { displayName, role, communityIds: originalScope });

  return (
    <FormScreen
      title={isViewer ? t('staff.editProfile') : t('staff.editMember')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async ({ communityIds, ...fields }) => {
        const isScopeChanged = !areListsEqual(communityIds, originalScope);
        const changedFields = pickChangedFields(isScopeChanged ? { ...fields, communityIds } : fields);
        if (changedFields) {
          await updateMember.mutateAsync(changedFields);
          showToast(t('staff.saved'));
        }
        closeScreen();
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
