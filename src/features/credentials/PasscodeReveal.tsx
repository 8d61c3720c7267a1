import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { ResultHeading } from '@/components/ResultHeading';
import { Text } from '@/components/Text';
import { useRoomRecords } from '@/hooks/useRecords';
import { formatRoomAddress, useRoomLocation } from '@/hooks/useRoomLocation';
import { translateRejection } from '@/i18n/translateError';
import { useAppSelector } from '@/redux/hooks';
import { selectRejection } from '@/redux/selectors';
import { closeScreen } from '@/services/navigation';

import { PasscodeCard } from './PasscodeCard';

export interface RevealedPasscodes {
  /** The outbox item that carries the passcodes to the server. */
  itemId: string;
  roomId: string;
  /** When the passcodes work, as text. */
  period: string;
  passcodes: { credentialId: string; holderName: string; passcode: string }[];
}

/** Shows new passcodes once. The flow holds them in component state, so they reach no route parameter. */
export function PasscodeReveal({ title, itemId, roomId, period, passcodes }: RevealedPasscodes & { title: string }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const location = useRoomLocation(roomId);
  const entry = passcodes[index];
  const credential = useRoomRecords('credentials', roomId).find(({ id }) => id === entry?.credentialId);
  const rejection = useAppSelector((state) => selectRejection(state, itemId));
  const isOnline = useAppSelector((state) => state.syncStatus.connection === 'online');
  const leaveGuard = useLeaveGuard({
    isGuarded: !rejection,
    texts: {
      title: t('credentials.leaveTitle'),
      message: t('credentials.leaveMessage'),
      confirmLabel: t('credentials.leave'),
      cancelLabel: t('credentials.stay'),
    },
  });
  if (!entry) return null;

  const { holderName: name, passcode } = entry;
  const room = location && formatRoomAddress(location);
  const failure =
    credential?.state === 'failed' && credential.lastError && t(`credentials.errors.${credential.lastError}`);
  const voidReason = rejection ? translateRejection(t, rejection) : failure;

  function finishFlow(): void {
    leaveGuard.allowLeaving();
    if (rejection) router.replace('/sync');
    else closeScreen();
  }

  return (
    <DetailScreen
      title={rejection ? t('sync.rejected') : title}
      subtitle={room}
      onClose={leaveGuard.requestClose}
      isExtended={false}
      actions={
        <>
          {index > 0 && (
            <Button label={t('common.back')} variant="outline" isFlexible onPress={() => setIndex(index - 1)} />
          )}
          {index < passcodes.length - 1 && !rejection ? (
            <Button label={t('credentials.nextPasscode')} isFlexible onPress={() => setIndex(index + 1)} />
          ) : (
            <Button label={t('common.done')} isFlexible onPress={finishFlow} />
          )}
        </>
      }
    >
      {voidReason ? (
        <ResultHeading icon="close-circle" tone="danger" title={t('credentials.willNotWork')} message={voidReason} />
      ) : (
        <ResultHeading
          icon="checkmark-circle"
          tone="success"
          title={t('credentials.passcodeOf', { name })}
          message={t('credentials.shownOnce')}
        />
      )}
      <PasscodeCard
        passcode={passcode}
        period={period}
        shareMessage={t('credentials.shareMessage', { name, room, passcode, period })}
        credential={credential}
        isVoid={Boolean(voidReason)}
      />
      {credential?.isQueued && !isOnline && (
        <Banner tone="warning" icon="cloud-offline" title={t('sync.passcodeWaits')} />
      )}
      {passcodes.length > 1 && (
        <Text variant="caption" color="muted" align="center">
          {t('credentials.position', { position: index + 1, total: passcodes.length })}
        </Text>
      )}
      {leaveGuard.dialog}
    </DetailScreen>
  );
}
