import { type ActivityEvent, getTimeOfDay } from '@lintel/domain';
import { router } from 'expo-router';

import { IconTile } from '@/components/IconTile';
import { RowContainer } from '@/components/ListRow';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectTimeZone } from '@/redux/selectors';

import { getTimeZoneName } from '../settings/getTimeZoneName';
import { ACTION_APPEARANCES } from './actionAppearances';

export function ActivityRow({ event }: { event: ActivityEvent }) {
  const { at, memberName, subjectName, communityName, buildingName, roomId, roomNumber } = event;
  const t = useTranslate();
  const timeZone = useAppSelector(selectTimeZone);
  // A newer server can log an action that this version of the app does not know.
  const action = event.action in ACTION_APPEARANCES ? event.action : 'unknown';
  const name = action === 'changeTimeZone' ? getTimeZoneName(t, subjectName) : subjectName;
  const sentence = t(`activity.sentences.${action}`, { member: memberName, name });
  const details = [getTimeOfDay(at, timeZone), buildingName, roomNumber, communityName].filter(Boolean).join(' · ');
  return (
    <RowContainer onPress={roomId ? () => router.push(`/room/${roomId}`) : undefined}>
      <IconTile {...ACTION_APPEARANCES[action]} />
      <Column gap="xs" isFlexible>
        <Text variant="small">
          <Text variant="strong">{memberName}</Text>
          {sentence.slice(memberName.length)}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {details}
        </Text>
      </Column>
    </RowContainer>
  );
}
