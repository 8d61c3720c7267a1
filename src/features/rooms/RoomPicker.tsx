import type { RoomStatus } from '@lintel/domain';
import { useState } from 'react';

import { CommunitySelector } from '@/components/CommunitySelector';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SearchBar } from '@/components/SearchBar';
import { Row } from '@/components/Stack';
import { useTranslate } from '@/hooks/useTranslate';

import { RoomList } from './RoomList';

interface RoomPickerProps {
  title: string;
  status?: RoomStatus;
  onSelect: (roomId: string) => void;
  onClose: () => void;
}

/** A whole screen that a flow renders instead of its form, whose values the flow keeps. */
export function RoomPicker({ title, status, onSelect, onClose }: RoomPickerProps) {
  const t = useTranslate();
  const [query, setQuery] = useState('');
  const placeholder = status === 'vacant' ? t('rooms.searchNumber') : t('rooms.search');
  return (
    <Screen>
      <ScreenHeader
        title={title}
        onClose={onClose}
        accessory={<SearchBar placeholder={placeholder} value={query} onChangeText={setQuery} />}
      />
      <RoomList
        status={status}
        query={query}
        onSelect={onSelect}
        header={
          <Row>
            <CommunitySelector variant="solid" />
          </Row>
        }
      />
    </Screen>
  );
}
