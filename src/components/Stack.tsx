import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: StackProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ align = 'center', isWrapping, style, ...props }: StackProps & { isWrapping?: boolean }) {
  return <Column align={align} style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
