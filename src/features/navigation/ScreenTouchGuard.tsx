import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ScreenTouchGuardProps {
  navigation: { isFocused(): boolean };
  children: ReactNode;
}

/**
 * Drops a touch that starts after the screen has lost focus, so that a double tap navigates once.
 * `pointerEvents` would apply too late, because the second touch is queued while the next screen renders.
 */
export function ScreenTouchGuard({ navigation, children }: ScreenTouchGuardProps) {
  return (
    <View style={styles.screen} onStartShouldSetResponderCapture={() => !navigation.isFocused()}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
