import type { SentInvitation } from '@lintel/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { InfoRow } from '@/components/InfoRow';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectIsLoading } from '@/redux/selectors';

import { InvitationsErrorBanner } from './InvitationsErrorBanner';
import { InvitationSheet } from './InvitationSheet';
import { StaffRow } from './StaffRow';
import { useStaffEntries } from './useStaffEntries';

const MAX_ROW_COUNT = 5;

function openInviteScreen(): void {
  router.push('/staff/invite');
}

export function StaffSection() {
  const t = useTranslate();
  const entries = useStaffEntries();
  const isLoading = useAppSelector(selectIsLoading);
  const [invitation, setInvitation] = useState<SentInvitation | null>(null);
  if (isLoading) return <Skeleton rowCount={2} />;
  return (
    <Section title={t('staff.title')} action={{ label: t('staff.invite'), onPress: openInviteScreen }}>
      <RowCard>
        {entries.length === 0 && (
          <ListRow
            title={t('staff.empty')}
            details={[t('staff.emptyMessage')]}
            leading={<IconTile icon="person-add" />}
            onPress={openInviteScreen}
          />
        )}
        {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
          <StaffRow key={entry.id} entry={entry} onInvitationPress={setInvitation} />
        ))}
        {entries.length > MAX_ROW_COUNT && (
          <InfoRow
            icon="people"
            label={t('common.seeAll')}
            value={String(entries.length)}
            onPress={() => router.push('/staff')}
          />
        )}
      </RowCard>
      <InvitationsErrorBanner />
      {invitation && <InvitationSheet invitation={invitation} onClose={() => setInvitation(null)} />}
    </Section>
  );
}
