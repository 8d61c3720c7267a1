import { StyleSheet, View } from 'react-native';

import { brandColors, radius, sizes, type Tone, useFillStyles } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** Two initials for a name in Latin letters, and the first character of any other name. */
function getInitials(name: string): string {
  const firstCharacters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return firstCharacters
    .slice(0, /^[A-Za-z]/.test(name) ? 2 : 1)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, tone = 'info' }: { name: string; tone?: Tone | 'onHeader' }) {
  const fills = useFillStyles();
  const fill = tone === 'onHeader' ? styles.onHeader : fills[tone];
  const isPhoneNumber = name.startsWith('+');
  return (
    <View style={[styles.avatar, fill]} aria-hidden>
      {isPhoneNumber ? (
        <Icon name="person" color={tone} />
      ) : (
        <Text variant="strong" color={tone} maxFontSizeMultiplier={1.2}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    aspectRatio: 1,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onHeader: { backgroundColor: brandColors.translucentWhite },
});
