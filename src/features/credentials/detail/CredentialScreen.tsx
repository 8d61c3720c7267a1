import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useRecord } from '@/hooks/useRecords';
import { useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';

import { PasscodeReveal, type RevealedPasscodes } from '../PasscodeReveal';
import { CredentialDetail } from './CredentialDetail';

export function CredentialScreen() {
  const t = useTranslate();
  const { credentialId, action } = useLocalSearchParams<{ credentialId: string; action?: string }>();
  const credential = useRecord('credentials', credentialId);
  const location = useRoomLocation(credential?.roomId);
  const [revealed, setRevealed] = useState<RevealedPasscodes | null>(null);

  if (revealed) return <PasscodeReveal title={t('access.issue.done')} {...revealed} />;
  if (!credential || !location) return <MissingRecordScreen title={t('credentials.title')} />;
  return (
    <CredentialDetail
      credential={credential}
      location={location}
      requestedAction={action}
      onNewPasscode={setRevealed}
    />
  );
}
