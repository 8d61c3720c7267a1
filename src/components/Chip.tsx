import { createContext, type ReactNode, use, useCallback, useEffect, useRef } from 'react';
import {
  type LayoutChangeEvent,
  type LayoutRectangle,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { createStylesHook, radius, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const CenterChipContext = createContext<((layout: LayoutRectangle) => void) | null>(null);

/** Inside a `ChipScroller`, scrolls the chip into view when it is selected. Returns its `onLayout` handler. */
function useScrollIntoView(isSelected: boolean): (event: LayoutChangeEvent) => void {
  const centerChip = use(CenterChipContext);
  const layoutRef = useRef<LayoutRectangle>(null);
  useEffect(() => {
    if (isSelected && layoutRef.current) centerChip?.(layoutRef.current);
  }, [isSelected, centerChip]);
  return ({ nativeEvent: { layout } }) => {
    if (isSelected && !layoutRef.current) centerChip?.(layout);
    layoutRef.current = layout;
  };
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Set on a chip that opens a sheet, which makes it a button instead of a choice. */
  trailingIcon?: IconName;
  /** `checkbox` for a chip that toggles by itself. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, trailingIcon, role = 'radio' }: ChipProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const onLayout = useScrollIntoView(isSelected);
  const color = isSelected ? 'onPrimary' : 'text';
  const accessibility = trailingIcon ? ({ role: 'button' } as const) : ({ role, 'aria-checked': isSelected } as const);
  return (
    <Pressable {...accessibility} aria-label={label} onPress={onPress} onLayout={onLayout} style={styles.touchTarget}>
      {({ pressed }) => (
        <View
          style={[styles.chip, isNarrow && styles.narrow, isSelected && styles.selected, pressed && styles.pressed]}
        >
          <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
          {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
        </View>
      )}
    </Pressable>
  );
}

/** A line of chips that scrolls to the edges of a parent with the standard gutter. */
export function ChipScroller({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const centerChip = useCallback(
    ({ x, width }: LayoutRectangle) =>
      scrollViewRef.current?.scrollTo({ x: Math.max(0, x + (width - windowWidth) / 2) }),
    [windowWidth],
  );
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      <CenterChipContext value={centerChip}>{children}</CenterChipContext>
    </ScrollView>
  );
}

/** Chips that wrap onto further lines, for a choice in a form. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    maxWidth: 240,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  narrow: { paddingHorizontal: 9 },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  pressed: { opacity: 0.7 },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  scrollerContent: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
