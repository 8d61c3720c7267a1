import { router } from 'expo-router';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListRow } from '@/components/ListRow';
import { RecordList } from '@/components/RecordList';
import { formatRoomAddress, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTenant } from '@/hooks/useTenancy';
import { useTranslate } from '@/hooks/useTranslate';

import { AccessRow } from './list/AccessRow';
import { type UnconfirmedRemoval, useUnconfirmedRemovals } from './useUnconfirmedRemovals';

function RemovalRow({ removal }: { removal: UnconfirmedRemoval }) {
  const t = useTranslate();
  const location = useRoomLocation(removal.roomId);
  const tenant = useTenant(removal.kind === 'unmanagedAccess' ? removal.tenancy : undefined);
  const address = location && formatRoomAddress(location);
  switch (removal.kind) {
    case 'credential':
      return <AccessRow credential={removal.credential} scope="organisation" />;
    case 'rejectedEdit':
      return (
        <ListRow
          title={t(`edits.${removal.item.op}`, { name: removal.item.subject.name })}
          details={[address, t('sync.notSaved')]}
          leading={<IconTile icon="close-circle" tone="danger" />}
          onPress={() => router.push('/sync')}
        />
      );
    case 'unmanagedAccess':
      return (
        <ListRow
          title={tenant?.name ?? ''}
          details={[address, t('credentials.unmanagedAccess')]}
          leading={<IconTile icon="key" tone="danger" />}
          onPress={() => router.push(`/receipt/${removal.id}`)}
        />
      );
  }
}

export function RevocationsScreen() {
  const t = useTranslate();
  const removals = useUnconfirmedRemovals();
  const isRetrying = removals.some(({ kind }) => kind === 'credential');
  return (
    <Screen>
      <ScreenHeader title={t('credentials.revocationsTitle')} />
      <RecordList
        items={removals}
        renderItem={(removal) => <RemovalRow removal={removal} />}
        header={
          isRetrying && (
            <Banner
              tone="danger"
              icon="warning"
              title={t('credentials.alertTitle')}
              message={t('credentials.revocationsHint')}
            />
          )
        }
        emptyState={
          <EmptyState
            icon="shield-checkmark"
            tone="success"
            title={t('credentials.allConfirmed')}
            message={t('credentials.allConfirmedMessage')}
          />
        }
      />
    </Screen>
  );
}
