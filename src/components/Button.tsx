import { ActivityIndicator } from 'react-native';

import { createStylesHook, type ForegroundColor, radius, sizes, spacing, useForegroundColor } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FOREGROUND_COLORS = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  outline: 'text',
  text: 'primary',
  dangerText: 'danger',
} satisfies Record<string, ForegroundColor>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof FOREGROUND_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shares a row equally with other flexible buttons. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isFlexible,
  isDisabled,
  isLoading,
}: ButtonProps) {
  const styles = useStyles();
  const color = isDisabled ? 'muted' : FOREGROUND_COLORS[variant];
  const spinnerColor = useForegroundColor(color);
  const isFilled = variant === 'primary' || variant === 'danger';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        isDisabled && isFilled && styles.disabled,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={spinnerColor} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} size={isCompact ? 18 : 20} />
      )}
      <Text variant={isCompact ? 'strong' : 'heading'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget },
  flexible: { flex: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: tones.danger.text },
  outline: { borderWidth: 1, borderColor: colors.outline },
  text: {},
  dangerText: {},
  disabled: { backgroundColor: colors.border },
}));
