import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Skyline } from '@/components/artwork/Skyline';
import { GradientHeader } from '@/components/layout/GradientHeader';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { createStylesHook, spacing } from '@/theme';

import { LanguageToggle } from './LanguageToggle';

/** Keeps the button below the focused field above the keyboard. */
const KEYBOARD_BOTTOM_OFFSET = 130;

interface AuthScreenProps {
  title: string;
  message: string;
  /** Shrinks the artwork, for a screen with more content. */
  isCompact?: boolean;
  children: ReactNode;
}

export function AuthScreen({ title, message, isCompact, children }: AuthScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const bottomPadding = { paddingBottom: useSafeAreaInsets().bottom + spacing.xl };
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={styles.screen}
    >
      <GradientHeader isHero style={styles.header}>
        <LanguageToggle />
        <Column style={styles.brand}>
          <Text variant="display" color="onHeader" maxFontSizeMultiplier={1.2}>
            {t('common.appName')}
          </Text>
          <Text color="onHeader">{t('auth.tagline')}</Text>
        </Column>
        <Column align="center">
          <Skyline width={height > 720 && !isCompact ? Math.min(width - 2 * spacing.xl, 360) : 160} />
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
  brand: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xl },
  form: { padding: spacing.xl },
}));
