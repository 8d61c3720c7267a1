import type { Member } from '@lintel/domain';
import { router } from 'expo-router';

import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useTranslate } from '@/hooks/useTranslate';

import { useScope } from './useScope';

export function ScopeSection({ member }: { member: Member }) {
  const t = useTranslate();
  const { communities, summary } = useScope(member);
  const isListed = member.role === 'staff' && communities.length > 0;
  return (
    <Section title={t('staff.communities')}>
      <RowCard>
        {isListed ? (
          communities.map(({ id, name, city }) => (
            <ListRow
              key={id}
              title={name}
              details={[city]}
              leading={<IconTile icon="business" />}
              onPress={() => router.push(`/community/${id}`)}
            />
          ))
        ) : (
          <ListRow
            title={summary}
            leading={<IconTile icon="business" tone={member.role === 'manager' ? 'info' : 'warning'} />}
          />
        )}
      </RowCard>
    </Section>
  );
}
