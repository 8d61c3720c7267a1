import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { brandColors, radius, spacing } from '@/theme';

import { GradientBackground } from '../artwork/GradientBackground';

interface GradientHeaderProps {
  /** The larger radius, for a header with artwork. */
  isHero?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function GradientHeader({ isHero, style, children }: GradientHeaderProps) {
  const topPadding = { paddingTop: useSafeAreaInsets().top + spacing.md };
  return (
    <View style={[styles.header, isHero && styles.hero, topPadding, style]}>
      <GradientBackground />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: spacing.lg,
    gap: spacing.md,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: brandColors.gradient[1],
    overflow: 'hidden',
  },
  hero: { borderBottomLeftRadius: radius.heroHeader, borderBottomRightRadius: radius.heroHeader },
});
