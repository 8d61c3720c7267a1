import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, shadows, spacing } from '@/theme';

import { ErrorBanner } from '../ErrorBanner';
import { Row } from '../Stack';

/** Holds a screen's main buttons, each with `isFlexible`, and the error of the last one pressed. */
export function BottomBar({ error, children }: { error?: unknown; children: ReactNode }) {
  const bottomPadding = { paddingBottom: useSafeAreaInsets().bottom + spacing.md };
  return (
    <View style={[useStyles().bar, bottomPadding]}>
      <ErrorBanner error={error} />
      <Row gap="md" align="stretch">
        {children}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.md,
    backgroundColor: colors.card,
    ...shadows.bar,
  },
}));
