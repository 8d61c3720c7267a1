import Constants from 'expo-constants';
import { router } from 'expo-router';

import { RowCard } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/queries/useAccount';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';

import { InvitationCard } from '../auth/InvitationCard';
import { SignOutButton } from '../auth/SignOutButton';
import { MemberCard } from '../staff/MemberCard';
import { StaffSection } from '../staff/StaffSection';
import { PreferencesCard } from './PreferencesCard';

export function SettingsScreen() {
  const t = useTranslate();
  const { member, organisation } = useAppSelector(selectProfile);
  const canManage = usePermission('manageOrganisation');
  const { data: account } = useAccount();
  return (
    <DetailScreen title={canManage ? t('settings.managerTitle') : t('settings.title')} subtitle={organisation.name}>
      <MemberCard member={member} onPress={() => router.push(`/staff/${member.id}`)} />
      {account?.invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {canManage && <StaffSection />}
      <PreferencesCard />
      <RowCard>
        {canManage && <InfoRow icon="time" label={t('activity.title')} onPress={() => router.push('/activity')} />}
        {canManage && (
          <InfoRow icon="swap-vertical" label={t('settings.importAndExport')} onPress={() => router.push('/ledger')} />
        )}
        {canManage && (
          <InfoRow
            icon="briefcase"
            label={t('settings.organisation')}
            onPress={() => router.push('/organisation/edit')}
          />
        )}
        <InfoRow icon="repeat" label={t('settings.switchOrganisation')} onPress={() => router.push('/organisations')} />
      </RowCard>
      <SignOutButton />
      <Text variant="caption" color="muted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </DetailScreen>
  );
}
