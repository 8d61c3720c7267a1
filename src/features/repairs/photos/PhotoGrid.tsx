import { LIMITS } from '@lintel/domain';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, radius, sizes, spacing } from '@/theme';

import { AddPhotoTile, PHOTO_TILE_SIZE } from './AddPhotoTile';
import { PhotoViewer } from './PhotoViewer';
import { RepairPhoto } from './RepairPhoto';

interface PhotoGridProps {
  photoIds: string[];
  onAdd: (photoIds: string[]) => unknown;
  /** Omitted once the photos are part of a ticket. */
  onRemove?: (photoId: string) => void;
}

export function PhotoGrid({ photoIds, onAdd, onRemove }: PhotoGridProps) {
  const t = useTranslate();
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const remainingCount = LIMITS.photosPerTicket - photoIds.length;

  return (
    <Row gap="sm" isWrapping>
      {photoIds.map((photoId, index) => (
        <View key={photoId}>
          <Touchable
            aria-label={t('repairs.photo.position', { position: index + 1, total: photoIds.length })}
            onPress={() => setViewedIndex(index)}
            style={styles.thumbnail}
          >
            <RepairPhoto photoId={photoId} variant="thumbnail" />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('repairs.photo.remove')}
              onPress={() => onRemove(photoId)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} color="onHeader" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {remainingCount > 0 && <AddPhotoTile maxCount={remainingCount} onAdd={onAdd} />}
      {viewedIndex !== null && (
        <PhotoViewer photoIds={photoIds} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  thumbnail: { ...PHOTO_TILE_SIZE, borderRadius: radius.tile, overflow: 'hidden', backgroundColor: tones.neutral.fill },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radius.tile,
    alignItems: 'flex-end',
  },
  removeIcon: { padding: 3, borderRadius: radius.full, backgroundColor: colors.backdrop },
}));
