import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { spacing } from '@/theme';

import { BottomBar } from './BottomBar';
import { Screen } from './Screen';
import { HeaderExtension, ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface DetailScreenProps extends ScreenHeaderProps {
  /** The buttons of the bottom bar. */
  actions?: ReactNode;
  actionError?: unknown;
  children: ReactNode;
}

/** A scrolling screen about one record. Its first card overlaps the header unless `isExtended` is false. */
export function DetailScreen({ actions, actionError, children, isExtended = true, ...header }: DetailScreenProps) {
  const refreshControl = usePullToRefresh({ isOnHeader: isExtended });
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: isExtended ? 0 : spacing.lg,
    paddingBottom: spacing.xl + (actions ? 0 : insets.bottom),
  };
  return (
    <Screen>
      <ScreenHeader {...header} isExtended={isExtended} />
      <ScrollView refreshControl={refreshControl} contentContainerStyle={[styles.content, padding]}>
        {isExtended && <HeaderExtension />}
        {children}
      </ScrollView>
      {actions ? <BottomBar error={actionError}>{actions}</BottomBar> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg, gap: spacing.md } });
