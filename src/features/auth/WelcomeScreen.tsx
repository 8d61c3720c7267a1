import { formatAddress } from '@lintel/domain';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { useAuth } from '@/components/providers/AuthProvider';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/queries/useAccount';
import { useAction } from '@/hooks/useAction';
import { useTranslate } from '@/hooks/useTranslate';

import { AuthScreen } from './AuthScreen';
import { InvitationCard } from './InvitationCard';
import { MembershipList } from './MembershipList';
import { NewOrganisationForm } from './NewOrganisationForm';

/** For a token that acts for no organisation yet. */
export function WelcomeScreen() {
  const t = useTranslate();
  const { session, signOut } = useAuth();
  const { data: account, isFetched } = useAccount();
  const signingOut = useAction(signOut);
  const [isCreating, setIsCreating] = useState(false);
  const address = formatAddress(session?.address ?? '');
  const canJoin = account !== undefined && account.invitations.length + account.memberships.length > 0;

  return (
    <AuthScreen
      isCompact
      title={canJoin ? t('auth.joinTeam') : t('auth.welcome')}
      message={canJoin ? t('auth.signedInAs', { address }) : t('auth.welcomeMessage')}
    >
      {!isFetched && <Skeleton rowCount={2} />}
      {account?.invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {account && account.memberships.length > 0 && <MembershipList account={account} isOutlined />}
      {canJoin && !isCreating ? (
        <Button
          label={t('auth.createOwnOrganisation')}
          variant="outline"
          isCompact
          onPress={() => setIsCreating(true)}
        />
      ) : (
        isFetched && <NewOrganisationForm />
      )}
      {!canJoin && (
        <Text variant="caption" color="muted" align="center">
          {t('auth.awaitingInvitation', { address })}
        </Text>
      )}
      <Button label={t('auth.signOut')} variant="dangerText" icon="log-out-outline" onPress={signingOut.run} />
    </AuthScreen>
  );
}
