import { ROOM_STATUSES } from '@lintel/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Chip, ChipScroller } from '@/components/Chip';
import { CommunitySelector } from '@/components/CommunitySelector';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SearchBar } from '@/components/SearchBar';
import { Row } from '@/components/Stack';
import { SyncBanner } from '@/components/SyncBanner';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectCommunityFilter } from '@/redux/selectors';

import { useRoomCounts } from '../communities/useRoomCounts';
import { RoomList } from './RoomList';

function openRoom(roomId: string): void {
  router.push(`/room/${roomId}`);
}

export function RoomsScreen() {
  const t = useTranslate();
  const isNarrow = useIsNarrow();
  const params = useLocalSearchParams<{ status?: string }>();
  const [status, setStatus] = useState(ROOM_STATUSES.find((candidate) => candidate === params.status) ?? 'vacant');
  const [query, setQuery] = useState('');
  const counts = useRoomCounts(useAppSelector(selectCommunityFilter));

  return (
    <Screen>
      <ScreenHeader
        title={t('rooms.title')}
        trailing={!isNarrow && <CommunitySelector variant="solid" />}
        accessory={<SearchBar placeholder={t('rooms.search')} value={query} onChangeText={setQuery} />}
      />
      <RoomList
        status={status}
        query={query}
        onSelect={openRoom}
        header={
          <>
            <SyncBanner />
            {isNarrow && (
              <Row>
                <CommunitySelector variant="solid" />
              </Row>
            )}
            <ChipScroller>
              {ROOM_STATUSES.map((option) => (
                <Chip
                  key={option}
                  label={`${t(`rooms.status.${option}`)} ${counts[option]}`}
                  isSelected={option === status}
                  onPress={() => setStatus(option)}
                />
              ))}
            </ChipScroller>
          </>
        }
        emptyAction={
          <Button
            label={t('rooms.openCommunities')}
            variant="outline"
            onPress={() => router.dismissTo('/communities')}
          />
        }
      />
    </Screen>
  );
}
