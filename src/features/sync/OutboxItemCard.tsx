import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { QueuedBadge } from '@/components/QueuedBadge';
import { Column, Row } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useAgeFormatter } from '@/hooks/useAgeFormatter';
import { formatRoomAddress, useRoomLocation } from '@/hooks/useRoomLocation';
import { useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { translateRejection } from '@/i18n/translateError';
import { hasPasscode, isRevocation, type OutboxItem } from '@/services/sync/outboxItem';

import { getCorrectionRoute } from './getCorrectionRoute';

interface OutboxItemCardProps {
  item: OutboxItem;
  onDiscard: () => void;
}

function ResolutionButtons({ item, onDiscard }: OutboxItemCardProps) {
  const t = useTranslate();
  const submitEdit = useSubmitEdit();
  const showError = useErrorToast();
  const resending = useAction(() => submitEdit(item, item.id).catch(showError));
  const correctionRoute = item.isSuperseded ? null : getCorrectionRoute(item);
  // The member was told that the item's passcode will not work, so it is never sent again.
  const canSendAgain = !item.isSuperseded && !correctionRoute && !hasPasscode(item);
  return (
    <Row gap="md">
      <Button label={t('common.discard')} variant="outline" isCompact isFlexible onPress={onDiscard} />
      {correctionRoute && (
        <Button label={t('sync.correct')} isCompact isFlexible onPress={() => router.push(correctionRoute)} />
      )}
      {canSendAgain && <Button label={t('sync.sendAgain')} isCompact isFlexible onPress={resending.run} />}
    </Row>
  );
}

export function OutboxItemCard({ item, onDiscard }: OutboxItemCardProps) {
  const t = useTranslate();
  const formatAge = useAgeFormatter();
  const location = useRoomLocation(item.subject.roomId);
  const { rejection } = item;
  const explanations = rejection
    ? [
        translateRejection(t, rejection),
        hasPasscode(item) && t('sync.passcodeVoid'),
        isRevocation(item) && t('sync.accessNotRemoved'),
        item.isSuperseded && t('sync.superseded'),
      ]
    : [isRevocation(item) && t('sync.doorStillOpens'), hasPasscode(item) && t('sync.passcodeWaits')];

  return (
    <Card>
      <Column gap="xs">
        <Row gap="md">
          <Column isFlexible>
            <Text variant="strong" numberOfLines={3}>
              {t(`edits.${item.op}`, { name: item.subject.name })}
            </Text>
          </Column>
          {rejection ? <StatusBadge label={t('sync.rejected')} tone="danger" /> : <QueuedBadge />}
        </Row>
        <Text variant="caption" color="muted">
          {[location && formatRoomAddress(location), formatAge(item.createdAt)].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {explanations.some(Boolean) && (
        <Column gap="xs">
          {explanations.filter(Boolean).map((explanation, index) => (
            <Text key={index} variant="small" color={rejection ? 'danger' : 'warning'}>
              {explanation}
            </Text>
          ))}
        </Column>
      )}
      {rejection && <ResolutionButtons item={item} onDiscard={onDiscard} />}
    </Card>
  );
}
