import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '@/theme';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void } | false;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Row gap="sm" style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="strong" color="primary" align="right">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      <Column gap="md">{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.sm },
  header: { minHeight: sizes.touchTarget },
  title: { flex: 1, paddingLeft: 2 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
    justifyContent: 'center',
  },
});
