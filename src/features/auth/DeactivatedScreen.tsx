import { useEffect, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { useAccount } from '@/hooks/queries/useAccount';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectQueuedItems } from '@/redux/selectors';
import { clearPhotoCache } from '@/services/photos/clearPhotoCache';

import { SyncButton } from '../sync/SyncButton';
import { AuthScreen } from './AuthScreen';
import { InvitationCard } from './InvitationCard';
import { MembershipList } from './MembershipList';
import { NewOrganisationForm } from './NewOrganisationForm';
import { SignOutButton } from './SignOutButton';

/** Replaces every screen of a deactivated member. The sync loop goes on, and notices a reactivation. */
export function DeactivatedScreen() {
  const t = useTranslate();
  const { data: account } = useAccount();
  const queuedCount = useAppSelector(selectQueuedItems).length;
  const [isCreating, setIsCreating] = useState(false);
  const name = account?.deactivatedMemberships.find(({ memberId }) => memberId === account.memberId)?.organisationName;
  useEffect(() => void clearPhotoCache(), []);

  return (
    <AuthScreen
      isCompact
      title={t('sync.connection.deactivated')}
      message={name ? t('auth.deactivatedIn', { name }) : t('auth.deactivatedHere')}
    >
      <Banner
        tone="neutral"
        icon="lock-closed"
        title={t('auth.recordsRemoved')}
        message={t('auth.deactivatedMessage')}
      />
      {queuedCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload"
          title={t('auth.deactivatedUnsent', { count: queuedCount })}
          message={t('auth.deactivatedUnsentMessage')}
        />
      )}
      {account?.invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {account && account.memberships.length > 0 && (
        <Section title={t('auth.otherOrganisations')}>
          <MembershipList account={account} isOutlined />
        </Section>
      )}
      {isCreating ? (
        <NewOrganisationForm />
      ) : (
        <Column gap="md">
          <Row>
            <SyncButton label={t('auth.checkAgain')} />
          </Row>
          <Button label={t('auth.createOwnOrganisation')} variant="outline" onPress={() => setIsCreating(true)} />
        </Column>
      )}
      <SignOutButton />
    </AuthScreen>
  );
}
