import type { Room } from '@lintel/domain';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/Section';
import { useRoomRecords } from '@/hooks/useRecords';

import { CredentialCard } from './CredentialCard';

export function RoomCredentials({ room }: { room: Room }) {
  const { t } = useTranslation();
  const credentials = useRoomRecords('credentials', room.id).filter(({ state }) => state !== 'revoked');
  return (
    <Section title={t('credentials.title')}>
      <CredentialCard credentials={credentials} />
    </Section>
  );
}
