import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Skeleton } from '@/components/Skeleton';
import { SyncBanner } from '@/components/SyncBanner';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useAppSelector } from '@/redux/hooks';
import { selectCommunities, selectIsLoading } from '@/redux/selectors';
import { spacing } from '@/theme';

import { NoCommunities } from '../communities/NoCommunities';
import { RevocationAlert } from '../credentials/RevocationAlert';
import { CountCards } from './CountCards';
import { HomeHeader } from './HomeHeader';

export function HomeScreen() {
  const refreshControl = usePullToRefresh();
  const isLoading = useAppSelector(selectIsLoading);
  const hasCommunities = useAppSelector((state) => selectCommunities(state).length > 0);
  return (
    <Screen>
      <HomeHeader />
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <RevocationAlert />
        <SyncBanner />
        {isLoading ? <Skeleton /> : <CountCards />}
        {!isLoading && !hasCommunities && <NoCommunities />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, gap: spacing.md } });
