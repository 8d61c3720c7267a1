import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, radius, shadows, spacing } from '@/theme';

export const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'communities', icon: 'business' },
  { name: 'tenants', icon: 'people' },
  { name: 'access', icon: 'key' },
  { name: 'repairs', icon: 'construct' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.label}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    ...shadows.bar,
  },
  // A tab is as wide as its label needs, so that the longest label fits on a narrow screen.
  tab: { flexGrow: 1, minWidth: 56, paddingVertical: 6, borderRadius: radius.card, alignItems: 'center', gap: 2 },
  label: { fontSize: 11 },
}));
