import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ForegroundColor, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ForegroundColor;
  /** One line each. */
  details?: (string | false | null | undefined)[];
  leading?: ReactNode;
  /** A pressable row without one shows a chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function RowContainer({ onPress, children }: { onPress?: () => void; children: ReactNode }) {
  if (!onPress) return <View style={styles.row}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {children}
    </Touchable>
  );
}

export function ListRow({ title, titleColor, details = [], leading, trailing, onPress }: ListRowProps) {
  return (
    <RowContainer onPress={onPress}>
      {leading}
      <View style={styles.text}>
        <Text variant="strong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="caption" color="muted" numberOfLines={3}>
            {detail}
          </Text>
        ))}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
