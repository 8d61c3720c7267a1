import { useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RecordList } from '@/components/RecordList';
import { SyncBanner } from '@/components/SyncBanner';
import { useRoomRecords } from '@/hooks/useRecords';
import { formatRoomAddress, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectNow } from '@/redux/selectors';

import { useIssueMenu } from '../issue/useIssueMenu';
import { AccessEmptyState } from './AccessEmptyState';
import { createCredentialComparator } from './accessFilters';
import { AccessRow } from './AccessRow';

/** Every credential that one room has had. */
export function RoomAccessScreen() {
  const t = useTranslate();
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  const location = useRoomLocation(roomId);
  const credentials = useRoomRecords('credentials', roomId);
  const now = useAppSelector(selectNow);
  const issueMenu = useIssueMenu(location?.room);
  if (!location) return <MissingRecordScreen title={t('credentials.title')} />;

  return (
    <Screen>
      <ScreenHeader title={t('credentials.title')} subtitle={formatRoomAddress(location)} />
      <RecordList
        items={credentials}
        compareItems={createCredentialComparator(now)}
        renderItem={(credential) => <AccessRow credential={credential} scope="room" />}
        header={<SyncBanner />}
        emptyState={<AccessEmptyState status="all" />}
      />
      {issueMenu.canIssue && (
        <BottomBar>
          <Button label={t('access.issue.title')} icon="add" isFlexible onPress={issueMenu.startIssuing} />
        </BottomBar>
      )}
      {issueMenu.sheet}
    </Screen>
  );
}
