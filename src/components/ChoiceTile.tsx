import { View } from 'react-native';

import { createStylesHook, radius, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceTileProps {
  icon: IconName;
  label: string;
  /** Tells tiles with the same label apart. */
  accessibleName?: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

/** One of a few large choices that share a row. */
export function ChoiceTile({ icon, label, accessibleName = label, role, isSelected, onPress }: ChoiceTileProps) {
  const styles = useStyles();
  const color = isSelected ? 'info' : 'muted';
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Icon name={icon} size={26} color={color} />
      <Text variant="badge" color={color} align="center" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
      {isSelected && (
        <View style={styles.check}>
          <Icon name="checkmark-circle" size={17} color="info" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  tile: {
    flex: 1,
    minHeight: 76,
    paddingVertical: spacing.sm,
    gap: spacing.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { borderColor: colors.primary, backgroundColor: tones.info.fill },
  check: { position: 'absolute', top: 5, right: 5 },
}));
