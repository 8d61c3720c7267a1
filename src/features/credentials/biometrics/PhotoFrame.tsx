import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { createStylesHook, radius, spacing } from '@/theme';

const MAX_HEIGHT_FRACTION = 0.43;

interface PhotoFrameProps {
  title: string;
  hint: string;
  children: ReactNode;
}

/** The square that shows the viewfinder and then the photo, with an instruction below it. */
export function PhotoFrame({ title, hint, children }: PhotoFrameProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const sideLength = Math.min(width - 2 * spacing.lg, height * MAX_HEIGHT_FRACTION);
  const size = { width: sideLength, height: sideLength };
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <View style={[styles.frame, size]}>{children}</View>
      <Column gap="xs" aria-live="polite">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text variant="small" color="muted" align="center">
          {hint}
        </Text>
      </Column>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg, justifyContent: 'center' },
  frame: { alignSelf: 'center', borderRadius: radius.header, overflow: 'hidden', backgroundColor: colors.card },
}));
