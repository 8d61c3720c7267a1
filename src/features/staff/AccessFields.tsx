import type { Member } from '@lintel/domain';
import { useController } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { RowCard } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectCommunities } from '@/redux/selectors';

import { SelectionRow } from './SelectionRow';

type AccessValues = Pick<Member, 'role' | 'communityIds'>;

const ROLE_OPTIONS = ['staff', 'manager'] as const;

function ScopeField() {
  const t = useTranslate();
  const communities = useAppSelector(selectCommunities);
  const { value: selectedIds, onChange } = useController<AccessValues, 'communityIds'>({ name: 'communityIds' }).field;
  if (communities.length === 0) return <Banner tone="info" icon="business" title={t('staff.nothingToAssign')} />;

  const selectedCount = communities.filter(({ id }) => selectedIds.includes(id)).length;
  const bulkAction =
    selectedCount === communities.length
      ? { label: t('staff.clearSelection'), onPress: () => onChange([]) }
      : { label: t('staff.selectAll'), onPress: () => onChange(communities.map(({ id }) => id)) };

  function toggleCommunity(communityId: string): void {
    const isSelected = selectedIds.includes(communityId);
    onChange(isSelected ? selectedIds.filter((id) => id !== communityId) : [...selectedIds, communityId]);
  }

  return (
    <Section title={t('staff.communities')} action={communities.length > 1 && bulkAction}>
      <RowCard>
        {communities.map(({ id, name, city }) => (
          <SelectionRow
            key={id}
            role="checkbox"
            title={name}
            description={city}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleCommunity(id)}
          />
        ))}
      </RowCard>
      {selectedCount === 0 && (
        <Text variant="caption" color="warning">
          {t('staff.emptyScopeWarning')}
        </Text>
      )}
    </Section>
  );
}

/** The `role` and `communityIds` fields of the surrounding `FormScreen`. */
export function AccessFields() {
  const t = useTranslate();
  const { value: selectedRole, onChange } = useController<AccessValues, 'role'>({ name: 'role' }).field;
  return (
    <>
      <Section title={t('staff.role')}>
        <RowCard>
          {ROLE_OPTIONS.map((role) => (
            <SelectionRow
              key={role}
              role="radio"
              title={t(`staff.roles.${role}`)}
              description={t(`staff.roleDescriptions.${role}`)}
              isSelected={role === selectedRole}
              onPress={() => onChange(role)}
            />
          ))}
        </RowCard>
      </Section>
      {selectedRole === 'staff' && <ScopeField />}
    </>
  );
}
