import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { useState } from 'react';
import { ActivityIndicator, Platform } from 'react-native';

import { RowCard } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { useAction } from '@/hooks/useAction';
import { useDevice } from '@/hooks/useDevice';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, radius, useTheme } from '@/theme';

import { usePhotoPicker } from './usePhotoPicker';

export const PHOTO_TILE_SIZE = { width: 75, height: 75 };

interface AddPhotoTileProps {
  maxCount: number;
  onAdd: (photoIds: string[]) => unknown;
}

export function AddPhotoTile({ maxCount, onAdd }: AddPhotoTileProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useTheme();
  const { openSettings } = useDevice();
  const showError = useErrorToast();
  const { takePhoto, choosePhotos } = usePhotoPicker(maxCount);
  const [overlay, setOverlay] = useState<'sources' | 'cameraDenied' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const restartWarning = Platform.OS === 'ios' ? `\n\n${t('access.camera.restartWarning')}` : '';

  const addition = useAction((pickPhotos: () => Promise<string[]>) => {
    closeOverlay();
    return pickPhotos()
      .then((photoIds) => photoIds.length > 0 && onAdd(photoIds))
      .catch(showError);
  });

  async function takePhotoIfAllowed(): Promise<string[]> {
    const { granted } = await requestCameraPermissionsAsync();
    if (granted) return takePhoto();
    setOverlay('cameraDenied');
    return [];
  }

  return (
    <>
      <Touchable
        aria-label={t('repairs.photo.add')}
        aria-busy={addition.isPending}
        disabled={addition.isPending}
        onPress={() => setOverlay('sources')}
        style={styles.tile}
      >
        {addition.isPending ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name="camera-outline" size={26} color="primary" />
        )}
      </Touchable>
      {overlay === 'sources' && (
        <Sheet title={t('repairs.photo.add')} onClose={closeOverlay}>
          <RowCard>
            <ListRow
              title={t('repairs.photo.take')}
              leading={<IconTile icon="camera" />}
              onPress={() => addition.run(takePhotoIfAllowed)}
            />
            <ListRow
              title={t('repairs.photo.choose')}
              leading={<IconTile icon="images" />}
              onPress={() => addition.run(choosePhotos)}
            />
          </RowCard>
        </Sheet>
      )}
      {overlay === 'cameraDenied' && (
        <ConfirmDialog
          icon="camera"
          tone="warning"
          title={t('repairs.photo.cameraDenied')}
          message={t('repairs.photo.cameraDeniedMessage') + restartWarning}
          confirmLabel={t('repairs.photo.openSettings')}
          onConfirm={openSettings}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    ...PHOTO_TILE_SIZE,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
