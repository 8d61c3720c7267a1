import { NavigationBar } from 'expo-navigation-bar';
import { useRef, useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import { brandColors, spacing } from '@/theme';

import { RepairPhoto } from './RepairPhoto';

interface PhotoViewerProps {
  photoIds: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos with swiping and pinch-to-zoom. It is open while it is mounted. */
export function PhotoViewer({ photoIds, initialIndex, onClose }: PhotoViewerProps) {
  const t = useTranslate();
  const { width, height } = useWindowDimensions();
  const topPadding = { paddingTop: useSafeAreaInsets().top + spacing.md };
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const total = photoIds.length;
  const moveIndex = (offset: number) => gallery.current?.setIndex((index + offset + total) % total);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('repairs.field.photos')}
      onRequestClose={onClose}
    >
      <NavigationBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <Gallery
          ref={gallery}
          data={photoIds}
          initialIndex={initialIndex}
          keyExtractor={(photoId) => photoId}
          onIndexChange={setIndex}
          onSwipe={(direction) => direction === 'down' && onClose()}
          renderItem={(photoId) => (
            <View style={{ width, height }}>
              <RepairPhoto photoId={photoId} variant="fullScreen" />
            </View>
          )}
        />
        <Row gap="md" style={[styles.toolbar, topPadding]}>
          <IconButton icon="close" label={t('common.close')} variant="header" onPress={onClose} />
          <Text variant="heading" color="onHeader" aria-live="polite" style={styles.position}>
            {t('repairs.photo.position', { position: index + 1, total })}
          </Text>
          {total > 1 && (
            <>
              <IconButton
                icon="chevron-back"
                label={t('repairs.photo.previous')}
                variant="header"
                onPress={() => moveIndex(-1)}
              />
              <IconButton
                icon="chevron-forward"
                label={t('repairs.photo.next')}
                variant="header"
                onPress={() => moveIndex(1)}
              />
            </>
          )}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: brandColors.black },
  toolbar: { position: 'absolute', top: 0, left: 0, right: 0, padding: spacing.lg, backgroundColor: brandColors.black },
  position: { flex: 1 },
});
