import { StyleSheet } from 'react-native';

import type { ForegroundColor } from '@/theme';

import { Icon, type IconName } from './Icon';
import { RowContainer } from './ListRow';
import { Text } from './Text';

interface InfoRowProps {
  label: string;
  value?: string;
  /** With an icon the row reads as a setting: the label leads and the value is muted. */
  icon?: IconName;
  /** Shows the value as a total, in this colour. */
  totalColor?: ForegroundColor;
  onPress?: () => void;
}

export function InfoRow({ label, value, icon, totalColor, onPress }: InfoRowProps) {
  const isLabelLeading = Boolean(icon ?? totalColor);
  const valueVariant = icon ? 'small' : 'strong';
  return (
    <RowContainer onPress={onPress}>
      {icon && <Icon name={icon} color="primary" />}
      <Text variant={isLabelLeading ? 'label' : 'small'} color={isLabelLeading ? 'text' : 'muted'} style={styles.label}>
        {label}
      </Text>
      <Text
        variant={totalColor ? 'number' : valueVariant}
        color={totalColor ?? (icon ? 'muted' : 'text')}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
      {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '60%', flexShrink: 0 }, value: { flex: 1 } });
