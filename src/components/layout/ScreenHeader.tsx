import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';
import { createStylesHook, radius, spacing } from '@/theme';

import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

/** Covers the gap that opens above the content when it is pulled down. */
const OVERSCROLL_HEIGHT = 800;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a close button that calls this, in place of the back button. */
  onClose?: () => void;
  trailing?: ReactNode;
  /** Shown below the title, such as a search bar or the steps of a flow. */
  accessory?: ReactNode;
  /** Set when the content starts with a `HeaderExtension`, which draws the rounded edge. */
  isExtended?: boolean;
}

export function ScreenHeader({ title, subtitle, onClose, trailing, accessory, isExtended }: ScreenHeaderProps) {
  const t = useTranslate();
  const styles = useStyles();
  const topPadding = { paddingTop: useSafeAreaInsets().top + spacing.md };
  return (
    <View style={[styles.header, !isExtended && styles.rounded, topPadding]}>
      <Row gap="md">
        {onClose ? (
          <IconButton icon="close" label={t('common.close')} variant="header" onPress={onClose} />
        ) : (
          <IconButton icon="arrow-back" label={t('common.back')} variant="header" onPress={closeScreen} />
        )}
        <Column isFlexible>
          <Text role="heading" variant="title" color="onHeader" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onHeader" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
      {accessory}
    </View>
  );
}

/** Continues the header behind the first card of a detail screen. It scrolls with the content. */
export function HeaderExtension() {
  const styles = useStyles();
  return <View style={[styles.extension, styles.rounded]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md, backgroundColor: colors.header },
  rounded: { borderBottomLeftRadius: radius.header, borderBottomRightRadius: radius.header },
  extension: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT + 36,
    backgroundColor: colors.header,
  },
}));
