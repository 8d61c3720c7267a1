import { StyleSheet, View } from 'react-native';

import { radius, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { RowContainer } from './ListRow';
import { Column } from './Stack';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onPress?: () => void;
}

export function Banner({ tone, icon, title, message, onPress }: BannerProps) {
  const fill = { backgroundColor: useTheme().tones[tone].fill };
  return (
    <View aria-live="polite" style={[styles.banner, fill]}>
      <RowContainer onPress={onPress}>
        <Icon name={icon} size={22} color={tone} />
        <Column isFlexible>
          <Text variant="strong" color={tone}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color={tone}>
              {message}
            </Text>
          ) : null}
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color={tone} />}
      </RowContainer>
    </View>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: radius.card, overflow: 'hidden' } });
