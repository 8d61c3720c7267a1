import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getPhotoSource } from '@/api/services/photos';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useMemberSession } from '@/hooks/useMemberSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';

/** The phone's own file while the photo waits for upload, and otherwise the server's copy. */
function usePhotoSource(photoId: string) {
  const { apiClient, photoFiles } = useMemberSession();
  const { data: localUri, isPending } = useQuery({
    queryKey: ['localPhotoUri', photoId],
    queryFn: () => photoFiles.getPhotoUri(photoId),
  });
  return useMemo(() => {
    if (isPending) return null;
    return localUri ? { uri: localUri } : getPhotoSource(apiClient, photoId);
  }, [apiClient, photoId, localUri, isPending]);
}

/** Fills its parent. A photo that has been shown once stays in expo-image's disk cache for offline use. */
export function RepairPhoto({ photoId, variant }: { photoId: string; variant: 'thumbnail' | 'fullScreen' }) {
  const t = useTranslate();
  const source = usePhotoSource(photoId);
  const connection = useAppSelector((state) => state.syncStatus.connection);
  // A change of source or connection makes a new attempt.
  const attemptKey = `${connection}:${source?.uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const hasFailed = attemptKey === failedAttemptKey;
  const color = variant === 'thumbnail' ? 'neutral' : 'onHeader';

  return (
    <Column isFlexible gap="xs" align="center" justify="center">
      <Icon name={hasFailed ? 'cloud-offline-outline' : 'image'} size={24} color={color} />
      {hasFailed ? (
        <Text variant="caption" color={color} align="center" maxFontSizeMultiplier={1}>
          {t('repairs.photo.unavailable')}
        </Text>
      ) : (
        <Image
          source={source}
          accessibilityLabel=""
          contentFit={variant === 'thumbnail' ? 'cover' : 'contain'}
          allowDownscaling={variant === 'thumbnail'}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Column>
  );
}
