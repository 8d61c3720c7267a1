import { router } from 'expo-router';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { ResultHeading } from '@/components/ResultHeading';
import { Text } from '@/components/Text';
import { useRoomRecords } from '@/hooks/useRecords';
import { formatRoomAddress, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';
import { translateRejection } from '@/i18n/translateError';
import { useAppSelector } from '@/redux/hooks';
import { selectRejection } from '@/redux/selectors';
import { closeScreen } from '@/services/navigation';

import { getCredentialRoute, getEnrolmentRoute } from './credentialRoutes';
import { PasscodeCard } from './PasscodeCard';
import { useVoidReasons } from './useVoidReasons';

export interface RevealedPasscodes {
  /** The outbox item that carries the passcodes to the server. */
  itemId: string;
  roomId: string;
  /** When the passcodes work, as text. */
  period: string;
  passcodes: { credentialId: string; holderName: string; passcode: string }[];
  /** The fingerprints of the same edit, whose enrolment follows the last passcode. */
  fingerprintIds?: string[];
}

/** Shows new passcodes once. The flow holds them in component state, so they reach no route parameter. */
export function PasscodeReveal(props: RevealedPasscodes & { title: string }) {
  const { title, itemId, roomId, period, passcodes, fingerprintIds = [] } = props;
  const t = useTranslate();
  const [index, setIndex] = useState(0);
  const location = useRoomLocation(roomId);
  const entry = passcodes[index];
  const credentials = useRoomRecords('credentials', roomId).filter(({ id }) =>
    passcodes.some(({ credentialId }) => credentialId === id),
  );
  const voidReasons = useVoidReasons(credentials);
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

  const { credentialId, holderName: name, passcode } = entry;
  const credential = credentials.find(({ id }) => id === credentialId);
  const room = location && formatRoomAddress(location);
  const voidReason = rejection ? translateRejection(t, rejection) : voidReasons[credentialId];
  const isEnrolmentNext = fingerprintIds.length > 0 && !rejection;

  function finishFlow(): void {
    leaveGuard.allowLeaving();
    if (rejection) router.replace('/sync');
    else if (isEnrolmentNext) router.replace(getEnrolmentRoute(fingerprintIds));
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
            <Button
              label={isEnrolmentNext ? t('access.actions.enrol') : t('common.done')}
              isFlexible
              onPress={finishFlow}
            />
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
      {credential?.isQueued && !isOnline && (
        <Banner tone="warning" icon="cloud-offline" title={t('sync.passcodeWaits')} />
      )}
      <PasscodeCard
        passcode={passcode}
        period={period}
        shareMessage={t('credentials.shareMessage', { name, room, passcode, period })}
        credential={voidReason ? undefined : credential}
        isVoid={Boolean(voidReason)}
      />
      {credential?.state === 'failed' && (
        <Button
          label={t('access.actions.retryPasscode')}
          icon="refresh"
          variant="outline"
          onPress={() => router.push(getCredentialRoute(credentialId, 'retryPasscode'))}
        />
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
