import { type CameraType, CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { Column } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useAction } from '@/hooks/useAction';
import { useDevice } from '@/hooks/useDevice';
import { useTranslate } from '@/hooks/useTranslate';
import { prepareFacePhoto } from '@/services/photos/prepareFacePhoto';
import { brandColors, radius, spacing } from '@/theme';

import { FaceGuide } from './FaceGuide';
import { PhotoFrame } from './PhotoFrame';

interface FaceCameraProps {
  facing: CameraType;
  onFacingChange: (facing: CameraType) => void;
  onCapture: (jpegBytes: Uint8Array) => void;
}

export function FaceCamera({ facing, onFacingChange, onCapture }: FaceCameraProps) {
  const t = useTranslate();
  const device = useDevice();
  const cameraRef = useRef<CameraView>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const capturing = useAction(async () => {
    const picture = await cameraRef.current?.takePictureAsync();
    if (picture) onCapture(await prepareFacePhoto(device, picture));
  });
  const otherFacing = facing === 'back' ? 'front' : 'back';
  const instruction = cameraStatus === 'failed' ? 'unavailable' : 'guide';

  return (
    <>
      <PhotoFrame title={t(`access.camera.${instruction}`)} hint={t(`access.camera.${instruction}Hint`)}>
        <CameraView
          ref={cameraRef}
          facing={facing}
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setCameraStatus('ready')}
          onMountError={() => setCameraStatus('failed')}
        />
        <FaceGuide />
      </PhotoFrame>
      <BottomBar error={capturing.error}>
        <Column isFlexible />
        <Touchable
          aria-label={t('access.camera.capture')}
          disabled={cameraStatus !== 'ready' || capturing.isPending}
          onPress={capturing.run}
          style={[styles.shutter, cameraStatus !== 'ready' && styles.disabled]}
        >
          <View style={styles.shutterCentre}>
            {capturing.isPending && <ActivityIndicator color={brandColors.blue} aria-hidden />}
          </View>
        </Touchable>
        <Column isFlexible align="center" justify="center">
          {!capturing.isPending && (
            <IconButton
              icon="camera-reverse-outline"
              label={t(`access.camera.switchTo.${otherFacing}`)}
              variant="header"
              onPress={() => onFacingChange(otherFacing)}
            />
          )}
        </Column>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: 72,
    height: 72,
    padding: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: brandColors.white,
  },
  shutterCentre: { flex: 1, borderRadius: radius.full, justifyContent: 'center', backgroundColor: brandColors.white },
  disabled: { opacity: 0.4 },
});
