import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, useFillStyles, useSolidFillStyles } from '@/theme';

import { Text } from './Text';

export function StatusBadge({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={[styles.badge, useFillStyles()[tone]]}>
      <View style={[styles.dot, useSolidFillStyles()[tone]]} />
      <Text variant="badge" color={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  dot: { width: 6, height: 6, borderRadius: radius.full },
});
