import { router } from 'expo-router';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, radius, spacing } from '@/theme';

import { useInbox } from './useInbox';

const MAX_SHOWN_COUNT = 99;

export function NotificationBell() {
  const t = useTranslate();
  const styles = useStyles();
  const count = useInbox().unreadIds.length;
  return (
    <View>
      <IconButton
        icon="notifications"
        label={count > 0 ? t('notifications.bellUnread', { count }) : t('notifications.title')}
        variant="header"
        onPress={() => router.push('/notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.danger.text,
    pointerEvents: 'none',
  },
}));
