import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';

import { SignOutButton } from '../auth/SignOutButton';
import { useSyncSummary } from '../sync/useSyncSummary';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { organisation } = useAppSelector(selectProfile);
  const syncSummary = useSyncSummary();
  return (
    <DetailScreen title={t('dashboard.account')} subtitle={organisation.name}>
      <RowCard>
        <InfoRow
          icon={syncSummary.icon}
          label={t('sync.title')}
          value={syncSummary.label}
          onPress={() => router.push('/sync')}
        />
      </RowCard>
      <SignOutButton />
    </DetailScreen>
  );
}
