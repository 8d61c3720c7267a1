import { compareNaturally, isNotDeleted } from '@lintel/domain';
import { router, useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/Button';
import { Chip, ChipScroller } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { BottomBar } from '@/components/layout/BottomBar';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SyncBanner } from '@/components/SyncBanner';
import { usePermission } from '@/hooks/usePermission';
import { useRecord, useTable } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

import { useBuildingRooms } from '../rooms/useBuildingRooms';
import { BuildingHeading } from './BuildingHeading';
import { CommunityMenu } from './CommunityMenu';
import { CommunitySummary } from './CommunitySummary';
import { FloorGrid } from './FloorGrid';

export function CommunityScreen() {
  const t = useTranslate();
  const { communityId, buildingId } = useLocalSearchParams<{ communityId: string; buildingId?: string }>();
  const canManage = usePermission('manageProperties');
  const community = useRecord('communities', communityId);
  const buildings = useTable('buildings')
    .filter((building) => building.communityId === communityId && isNotDeleted(building))
    .sort((first, second) => compareNaturally(first.name, second.name));
  const building = buildings.find(({ id }) => id === buildingId) ?? buildings[0];
  const rooms = useBuildingRooms(building?.id);
  if (!community || community.deletedAt) return <MissingRecordScreen title={t('communities.community')} />;

  return (
    <Screen>
      <ScreenHeader
        title={community.name}
        subtitle={[community.city, t('communities.buildingCount', { count: buildings.length })]
          .filter(Boolean)
          .join(' · ')}
        trailing={<CommunityMenu community={community} variant="header" onDeleted={closeScreen} />}
        isExtended
      />
      <FloorGrid rooms={rooms}>
        <CommunitySummary community={community} />
        <SyncBanner />
        {building ? (
          <>
            <ChipScroller>
              {buildings.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  isSelected={id === building.id}
                  onPress={() => router.setParams({ buildingId: id })}
                />
              ))}
            </ChipScroller>
            <BuildingHeading building={building} rooms={rooms} />
            {rooms.length === 0 && (
              <EmptyState icon="grid" title={t('communities.noRoomsYet')} message={t('communities.noRoomsMessage')} />
            )}
          </>
        ) : (
          <EmptyState
            icon="business"
            title={t('communities.noBuildings')}
            message={t('communities.noBuildingsMessage')}
          />
        )}
      </FloorGrid>
      {canManage && (
        <BottomBar>
          <Button
            label={t('communities.addBuilding')}
            variant={building ? 'outline' : 'primary'}
            isFlexible
            onPress={() => router.push({ pathname: '/building/new', params: { communityId } })}
          />
          {building && (
            <Button
              label={t('rooms.addRooms')}
              icon="grid"
              isFlexible
              onPress={() => router.push({ pathname: '/room/bulk', params: { buildingId: building.id } })}
            />
          )}
        </BottomBar>
      )}
    </Screen>
  );
}
