import { useContext } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconTile } from '@/components/IconTile';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useDevice } from '@/hooks/useDevice';
import { useTranslate } from '@/hooks/useTranslate';

import { SaveDraftContext } from './SaveDraftContext';

export function CameraDeniedSheet({ onClose }: { onClose: () => void }) {
  const t = useTranslate();
  const { openSettings } = useDevice();
  const saveDraft = useContext(SaveDraftContext);
  const openingSettings = useAction(async () => {
    await saveDraft?.();
    await openSettings();
  });
  return (
    <Sheet title={t('access.camera.denied')} onClose={onClose}>
      <Card>
        <IconTile icon="camera" tone="warning" size="dialog" />
        <Text variant="small" align="center">
          {t('access.camera.deniedMessage')}
        </Text>
        {Platform.OS === 'ios' && !saveDraft && (
          <Text variant="caption" color="muted" align="center">
            {t('access.camera.restartWarning')}
          </Text>
        )}
      </Card>
      <ErrorBanner error={openingSettings.error} />
      <Button label={t('access.camera.openSettings')} icon="settings-outline" onPress={openingSettings.run} />
      <Button label={t('access.camera.notNow')} variant="outline" onPress={onClose} />
    </Sheet>
  );
}
