import type { Room } from '@lintel/domain';
import { router } from 'expo-router';

import { RowCard } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { Section } from '@/components/Section';
import { useRoomRecords } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectNow } from '@/redux/selectors';

import { CredentialCard } from './CredentialCard';
import { isHistorical } from './credentialStatus';
import { useIssueMenu } from './issue/useIssueMenu';

export function RoomCredentials({ room }: { room: Room }) {
  const t = useTranslate();
  const now = useAppSelector(selectNow);
  const credentials = useRoomRecords('credentials', room.id);
  const currentCredentials = credentials.filter((credential) => !isHistorical(credential, now));
  const issueMenu = useIssueMenu(room);
  const issueLabel = room.status === 'occupied' ? t('access.issue.action') : t('access.issue.forVisitor');
  return (
    <Section
      title={t('credentials.title')}
      action={issueMenu.canIssue && { label: issueLabel, onPress: issueMenu.startIssuing }}
    >
      <CredentialCard credentials={currentCredentials} />
      {credentials.length > currentCredentials.length && (
        <RowCard>
          <InfoRow
            icon="time-outline"
            label={t('access.history')}
            value={String(credentials.length)}
            onPress={() => router.push({ pathname: '/credential/history', params: { roomId: room.id } })}
          />
        </RowCard>
      )}
      {issueMenu.sheet}
    </Section>
  );
}
