import { Platform, RefreshControl, StyleSheet } from 'react-native';

import { useTheme } from '@/theme';

import { useAction } from './useAction';
import { useMemberSession } from './useMemberSession';

/** The `refreshControl` of a list or scroll view. Pulling it syncs now. */
export function usePullToRefresh({ isOnHeader = false } = {}) {
  const { colors } = useTheme();
  const refresh = useAction(useMemberSession().syncNow);
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={refresh.run}
      tintColor={isOnHeader ? colors.onHeader : colors.primary}
      style={Platform.OS === 'ios' && styles.aboveContent}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}

// iOS draws the spinner behind the content, where a `HeaderExtension` would hide it.
const styles = StyleSheet.create({ aboveContent: { zIndex: 1 } });
