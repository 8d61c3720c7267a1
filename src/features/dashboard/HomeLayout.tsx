import { cloneElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/layout/Screen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { brandColors } from '@/theme';

/** Scrolls the header with the content, since a fixed one would take 40% of a small phone's height. */
export function HomeLayout({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const refreshControl = usePullToRefresh({ isOnHeader: true });
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Screen>
      <ScrollView
        refreshControl={cloneElement(refreshControl, { progressViewOffset: insets.top })}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        scrollEventThrottle={16}
      >
        {/* Fills the gap that opens above the header when it is pulled down. */}
        <View style={[styles.backdrop, { top: -height, height }]} />
        {children}
      </ScrollView>
      {/* Keeps the light status bar readable above the scrolled content. */}
      {isScrolled && <View style={[styles.backdrop, { height: insets.top }]} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: brandColors.gradient[0] },
});
