import { TextInput, View } from 'react-native';

import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, fontFaces, radius, shadows, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

export const SEARCH_BAR_HEIGHT = 48;

interface SearchBarProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBar(props: SearchBarProps) {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Icon name="search-outline" color="muted" />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        placeholderTextColor={useTheme().colors.muted}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton icon="close-circle" label={t('common.clearSearch')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

/** Looks like the search bar, and opens a screen that has one. */
export function SearchButton({ placeholder, onPress }: { placeholder: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.bar}>
      <Icon name="search-outline" color="muted" />
      <Text color="muted" numberOfLines={1} style={styles.placeholder}>
        {placeholder}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    minHeight: SEARCH_BAR_HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    ...shadows.card,
  },
  placeholder: { flexShrink: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: 16,
    color: colors.text,
    ...fontFaces.regular,
  },
}));
