import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import type { ActivityFilter } from '@/hooks/queries/useActivityEvents';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';
import { spacing } from '@/theme';

import { ManagersOnly } from '../staff/ManagersOnly';
import { ActivityFilters } from './ActivityFilters';
import { ActivityList } from './ActivityList';

export function ActivityScreen() {
  const t = useTranslate();
  const { organisation } = useAppSelector(selectProfile);
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  const [filter, setFilter] = useState<ActivityFilter>({ memberId });
  return (
    <ManagersOnly title={t('activity.title')}>
      <Screen>
        <ScreenHeader title={t('activity.title')} subtitle={organisation.name} />
        <View style={styles.filters}>
          <ActivityFilters filter={filter} onChange={setFilter} />
        </View>
        <ActivityList filter={filter} onClearFilter={() => setFilter({})} />
      </Screen>
    </ManagersOnly>
  );
}

const styles = StyleSheet.create({ filters: { padding: spacing.lg } });
