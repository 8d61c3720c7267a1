import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { SyncBanner } from '@/components/SyncBanner';
import { Text } from '@/components/Text';
import { useRecord } from '@/hooks/useRecords';
import { formatRoomLabel, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

import { EnrolmentStatus } from './EnrolmentStatus';

/** Follows the enrolments of the comma-separated `credentialIds`, one holder at a time. */
export function EnrolmentScreen() {
  const t = useTranslate();
  const credentialIds = useLocalSearchParams<{ credentialIds?: string }>().credentialIds?.split(',') ?? [];
  const [index, setIndex] = useState(0);
  const credential = useRecord('credentials', credentialIds[index]);
  const location = useRoomLocation(credential?.roomId);
  const title = t('access.actions.enrol');
  if (credential?.type !== 'fingerprint' || !location) return <MissingRecordScreen title={title} />;

  const isLast = index === credentialIds.length - 1;
  const isFinished = isLast && credential.state === 'active';
  return (
    <DetailScreen
      title={title}
      subtitle={`${credential.holderName} · ${formatRoomLabel(location)}`}
      isExtended={false}
      actions={
        <>
          <Button
            label={isFinished ? t('common.done') : t('common.close')}
            variant={isFinished ? 'primary' : 'outline'}
            isFlexible
            onPress={closeScreen}
          />
          {!isLast && <Button label={t('access.enrolment.next')} isFlexible onPress={() => setIndex(index + 1)} />}
        </>
      }
    >
      <SyncBanner />
      <EnrolmentStatus credential={credential} location={location} />
      {credentialIds.length > 1 && (
        <Text variant="caption" color="muted" align="center">
          {t('access.enrolment.position', { position: index + 1, total: credentialIds.length })}
        </Text>
      )}
    </DetailScreen>
  );
}
