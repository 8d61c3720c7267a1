import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook, radius, shadows, spacing } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  onPress?: () => void;
  /** The accessible name of a pressable card, where its text would not read well. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, label, style, children }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.surface, styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows, such as `ListRow` and `InfoRow`, with a divider between each two. */
export function RowCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.clipped]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  surface: { backgroundColor: colors.card, borderRadius: radius.card, ...shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
