import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { BottomBar } from '../layout/BottomBar';
import { Screen } from '../layout/Screen';
import { ScreenHeader, type ScreenHeaderProps } from '../layout/ScreenHeader';
import { RejectionBanner } from './RejectionBanner';

interface FormLayoutProps extends ScreenHeaderProps {
  actions: ReactNode;
  error: unknown;
  children: ReactNode;
}

/** Keeps the bottom bar above the keyboard, and the focused field with its error above both. */
export function FormLayout({ actions, error, children, ...header }: FormLayoutProps) {
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  return (
    <Screen>
      <ScreenHeader {...header} />
      <KeyboardAwareScrollView
        bottomOffset={barHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        <RejectionBanner />
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
      >
        <BottomBar error={error}>{actions}</BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, gap: spacing.md } });
