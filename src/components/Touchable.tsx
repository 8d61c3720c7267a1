import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button with the platform's press feedback, clipped to its border radius. */
export function Touchable({ onPress, children, ...props }: TouchableProps) {
  return (
    <TouchableRipple role="button" borderless onPress={() => onPress()} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
