import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Skyline } from '@/components/artwork/Skyline';
import { Avatar } from '@/components/Avatar';
import { CommunitySelector } from '@/components/CommunitySelector';
import { GradientHeader } from '@/components/layout/GradientHeader';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectCommunityFilter, selectIsLoading, selectProfile } from '@/redux/selectors';
import { radius } from '@/theme';

import { formatOccupancy, useRoomCounts } from '../communities/useRoomCounts';
import { NotificationBell } from '../notifications/NotificationBell';

export function HomeHeader() {
  const t = useTranslate();
  const { width } = useWindowDimensions();
  const { member } = useAppSelector(selectProfile);
  const isLoading = useAppSelector(selectIsLoading);
  const counts = useRoomCounts(useAppSelector(selectCommunityFilter));
  const { occupied, total } = counts;
  const roomSummary =
    total > 0 ? t('dashboard.occupiedRooms', { occupied, count: total }) : t('communities.noRoomsYet');
  return (
    <GradientHeader isHero style={styles.header}>
      <View style={styles.skyline}>
        <Skyline width={Math.min(width * 0.5, 210)} />
      </View>
      <Row gap="sm">
        <Touchable aria-label={t('dashboard.account')} onPress={() => router.push('/settings')} style={styles.account}>
          <Avatar name={member.displayName} tone="onHeader" />
        </Touchable>
        <CommunitySelector variant="solid" />
        <Column isFlexible />
        <NotificationBell />
      </Row>
      <Column style={styles.occupancy}>
        <Text variant="caption" color="onHeader">
          {t('dashboard.occupancy')}
        </Text>
        <Text variant="display" color="onHeader" maxFontSizeMultiplier={1.2}>
          {isLoading ? '–' : formatOccupancy(counts)}
        </Text>
        <Text variant="caption" color="onHeader">
          {isLoading ? t('common.loading') : roomSummary}
        </Text>
      </Column>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 40 },
  skyline: { position: 'absolute', right: 14, bottom: 0 },
  account: { borderRadius: radius.full },
  occupancy: { paddingLeft: 4, paddingTop: 6 },
});
