import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { BottomBar } from '@/components/layout/BottomBar';
import { useAction } from '@/hooks/useAction';
import { useTranslate } from '@/hooks/useTranslate';

import { PhotoFrame } from './PhotoFrame';

interface FaceReviewProps {
  holderName: string;
  jpegBytes: Uint8Array;
  onRetake: () => void;
  onAccept: () => Promise<void>;
}

/** Shows the photo from memory and uncached, so that one which is not accepted leaves no file. */
export function FaceReview({ holderName, jpegBytes, onRetake, onAccept }: FaceReviewProps) {
  const t = useTranslate();
  const accepting = useAction(onAccept);
  return (
    <>
      <PhotoFrame title={t('access.camera.review')} hint={t('access.camera.reviewHint')}>
        <Image
          source={{ uri: `data:image/jpeg;base64,${fromByteArray(jpegBytes)}` }}
          cachePolicy="none"
          accessible
          accessibilityLabel={t('access.camera.photoOf', { name: holderName })}
          style={StyleSheet.absoluteFill}
        />
      </PhotoFrame>
      <BottomBar error={accepting.error}>
        <Button label={t('access.camera.retake')} variant="outline" isFlexible onPress={onRetake} />
        <Button label={t('access.camera.accept')} isFlexible isLoading={accepting.isPending} onPress={accepting.run} />
      </BottomBar>
    </>
  );
}
