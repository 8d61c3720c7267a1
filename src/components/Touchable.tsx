import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '@/theme';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button with the platform's press feedback, clipped to its border radius. */
export function Touchable({ onPress, children, ...props }: TouchableProps) {
  // Without these two colours, Paper parses and converts a theme colour on every render.
  const { pressed } = useTheme().colors;
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={pressed}
      underlayColor={pressed}
      onPress={() => onPress()}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
