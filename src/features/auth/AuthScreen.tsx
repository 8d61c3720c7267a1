import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Skyline } from '@/components/artwork/Skyline';
import { GradientHeader } from '@/components/layout/GradientHeader';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, spacing } from '@/theme';

import { LanguageToggle } from './LanguageToggle';

/** Keeps the button below the focused field above the keyboard. */
const KEYBOARD_BOTTOM_OFFSET = 130;
const MIN_LARGE_ARTWORK_HEIGHT = 720;

interface AuthScreenProps {
  title: string;
  message: string;
  /** Shrinks the artwork, for a screen with more content. */
  isCompact?: boolean;
  children: ReactNode;
}

export function AuthScreen({ title, message, isCompact, children }: AuthScreenProps) {
  const t = useTranslate();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { width, height } = useWindowDimensions();
  const hasLargeArtwork = height >= MIN_LARGE_ARTWORK_HEIGHT && !isCompact;
  const bottomPadding = { paddingBottom: useSafeAreaInsets().bottom + spacing.xl };
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={styles.screen}
    >
      <GradientHeader isHero style={styles.header}>
        <Column gap="xs" style={[styles.brand, hasLargeArtwork && styles.largeBrand]}>
          <Row justify="space-between">
            <Text variant="display" color="onHeader" maxFontSizeMultiplier={1.2}>
              {t('common.appName')}
            </Text>
            <LanguageToggle />
          </Row>
          <Text variant={isNarrow ? 'small' : 'body'} color="onHeader">
            {t('auth.tagline')}
          </Text>
        </Column>
        <Column align="center">
          <Skyline width={hasLargeArtwork ? Math.min(width - 2 * spacing.xl, 360) : 160} />
        </Column>
      </GradientHeader>
      <Column gap="lg" style={[styles.form, bottomPadding]}>
        <Column gap="xs">
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="small" color="muted">
            {message}
          </Text>
        </Column>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { backgroundColor: colors.card },
  header: { paddingBottom: 0, gap: 0 },
  brand: { paddingLeft: spacing.sm, paddingBottom: spacing.lg },
  largeBrand: { paddingTop: spacing.xl, paddingBottom: spacing.xxl },
  form: { padding: spacing.xl },
}));
