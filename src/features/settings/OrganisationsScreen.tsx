import { router } from 'expo-router';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/queries/useAccount';
import { useTranslate } from '@/hooks/useTranslate';
import { translateError } from '@/i18n/translateError';
import { useAppSelector } from '@/redux/hooks';
import { selectQueuedItems } from '@/redux/selectors';

import { InvitationCard } from '../auth/InvitationCard';
import { MembershipList } from '../auth/MembershipList';

function OrganisationList() {
  const t = useTranslate();
  const { data: account, error, refetch } = useAccount();
  const queuedCount = useAppSelector(selectQueuedItems).length;

  if (!account && !error) return <Skeleton rowCount={2} />;
  if (!account) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="danger"
        title={t('settings.organisationsFailed')}
        message={translateError(t, error)}
      >
        <Button label={t('common.tryAgain')} onPress={() => void refetch()} />
      </EmptyState>
    );
  }
  return (
    <>
      <MembershipList account={account} />
      {queuedCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload"
          title={t('sync.waitingToSend', { count: queuedCount })}
          message={t('settings.unsentBeforeSwitch')}
        />
      )}
      {account.invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <Text variant="caption" color="muted" align="center">
        {t('settings.organisationsHint')}
      </Text>
    </>
  );
}

export function OrganisationsScreen() {
  const t = useTranslate();
  return (
    <DetailScreen
      title={t('settings.organisations')}
      actions={
        <Button
          label={t('settings.newOrganisation')}
          icon="add"
          variant="outline"
          isFlexible
          onPress={() => router.push('/organisation/new')}
        />
      }
    >
      <OrganisationList />
    </DetailScreen>
  );
}
