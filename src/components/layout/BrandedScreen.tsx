import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme';

import { Screen } from './Screen';
import { TabHeader } from './TabHeader';

/** A screen under the app's name, for states in which there is no member or record to show. */
export function BrandedScreen({ children }: { children: ReactNode }) {
  const t = useTranslate();
  return (
    <Screen>
      <TabHeader title={t('common.appName')} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, paddingBottom: 2 * spacing.xxl, gap: spacing.md } });
