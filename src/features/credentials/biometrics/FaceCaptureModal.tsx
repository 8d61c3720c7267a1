import type { CameraType } from 'expo-camera';
import { NavigationBar } from 'expo-navigation-bar';
import { useEffect, useState } from 'react';
import { Keyboard, Modal } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useMemberSession } from '@/hooks/useMemberSession';
import { useTranslate } from '@/hooks/useTranslate';
import { darkTheme, ThemeContext } from '@/theme/themes';

import { FaceCamera } from './FaceCamera';
import { FaceReview } from './FaceReview';

export interface FaceCaptureProps {
  holderName: string;
  /** Receives the saved photo. If it throws, the file is deleted and the review shows the error. */
  onCapture: (photoId: string) => unknown;
  onClose: () => void;
}

/** The camera and its review, dark in either theme, over a form that keeps its input. */
export function FaceCaptureModal({ holderName, onCapture, onClose }: FaceCaptureProps) {
  const t = useTranslate();
  const { photoFiles } = useMemberSession();
  const [facing, setFacing] = useState<CameraType>('back');
  const [jpegBytes, setJpegBytes] = useState<Uint8Array | null>(null);
  useEffect(() => Keyboard.dismiss(), []);

  async function acceptPhoto(bytes: Uint8Array): Promise<void> {
    const photoId = await photoFiles.savePhoto(bytes);
    try {
      await onCapture(photoId);
    } catch (error) {
      await photoFiles.deletePhotos([photoId]);
      throw error;
    }
    onClose();
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('access.camera.title')}
      onRequestClose={onClose}
    >
      <NavigationBar style="light" />
      <ThemeContext value={darkTheme}>
        <Screen>
          <ScreenHeader title={t('access.camera.title')} subtitle={holderName} onClose={onClose} />
          {jpegBytes ? (
            <FaceReview
              holderName={holderName}
              jpegBytes={jpegBytes}
              onRetake={() => setJpegBytes(null)}
              onAccept={() => acceptPhoto(jpegBytes)}
            />
          ) : (
            // The key makes the shutter wait until the other camera is ready.
            <FaceCamera key={facing} facing={facing} onFacingChange={setFacing} onCapture={setJpegBytes} />
          )}
        </Screen>
      </ThemeContext>
    </Modal>
  );
}
