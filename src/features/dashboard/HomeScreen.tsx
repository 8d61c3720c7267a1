import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { SEARCH_BAR_HEIGHT, SearchButton } from '@/components/SearchBar';
import { Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { SyncBanner } from '@/components/SyncBanner';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectCommunities, selectIsLoading } from '@/redux/selectors';
import { spacing } from '@/theme';

import { NoCommunities } from '../communities/NoCommunities';
import { RevocationAlert } from '../credentials/RevocationAlert';
import { AttentionSection } from './AttentionSection';
import { CountCards } from './CountCards';
import { HomeHeader } from './HomeHeader';
import { HomeLayout } from './HomeLayout';
import { UnconfirmedDatesNotice } from './UnconfirmedDatesNotice';

export function HomeScreen() {
  const t = useTranslate();
  const isLoading = useAppSelector(selectIsLoading);
  const hasCommunities = useAppSelector((state) => selectCommunities(state).length > 0);
  return (
    <HomeLayout>
      <HomeHeader />
      <Column gap="md" style={[styles.content, hasCommunities && styles.overlapping]}>
        {hasCommunities && (
          <SearchButton placeholder={t('search.placeholder')} onPress={() => router.push('/search')} />
        )}
        <RevocationAlert />
        <SyncBanner />
        <UnconfirmedDatesNotice />
        {!isLoading && !hasCommunities && <NoCommunities />}
        {isLoading ? <Skeleton /> : <CountCards />}
        {hasCommunities && <AttentionSection />}
      </Column>
    </HomeLayout>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  overlapping: { marginTop: -SEARCH_BAR_HEIGHT / 2, paddingTop: 0 },
});
