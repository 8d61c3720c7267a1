import { StyleSheet, View } from 'react-native';

import { radius, shadows, spacing } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';

interface FloatingButtonProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** The main action of a tab. Its list sets `hasFloatingButton`, so that the last row stays clear. */
export function FloatingButton({ label, icon = 'add', onPress }: FloatingButtonProps) {
  return (
    <View style={styles.position}>
      <Button label={label} icon={icon} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radius.full,
    ...shadows.floating,
  },
});
