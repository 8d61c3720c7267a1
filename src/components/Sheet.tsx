import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, radius, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

const MAX_HEIGHT_FRACTION = 0.85;

interface SheetProps {
  title: string;
  /** Leaves vertical drags to the content, such as a picker wheel. The handle still drags the sheet. */
  hasNativeGestures?: boolean;
  onClose: () => void;
  children: ReactNode;
}

// The library's own backdrop, background and handle have accessible names in English only.
function Backdrop(props: BottomSheetBackdropProps) {
  const t = useTranslate();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint={t('common.close')}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

/** A bottom sheet that is open while it is mounted. It holds choices; text input belongs on a form screen. */
export function Sheet({ title, hasNativeGestures, onClose, children }: SheetProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const bottomPadding = { paddingBottom: useSafeAreaInsets().bottom + spacing.lg };
  useAndroidBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      {/* A native View ignores `aria-modal`, so VoiceOver needs `accessibilityViewIsModal`. */}
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={!hasNativeGestures}
          maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <Column gap="md" style={[styles.content, bottomPadding]}>
              <Row>
                <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </Row>
              {children}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  background: { backgroundColor: colors.page, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: spacing.lg },
  title: { flex: 1 },
}));
