import { compareStrings, type RepairTicket } from '@lintel/domain';
import { router } from 'expo-router';

import { RowCard } from '@/components/Card';
import { RowContainer } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRoomRecords } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';

import { EmptySectionCard } from '../EmptySectionCard';
import { Byline } from './Byline';

export function RepairNotes({ ticket }: { ticket: RepairTicket }) {
  const t = useTranslate();
  const notes = useRoomRecords('repairNotes', ticket.roomId)
    .filter(({ ticketId }) => ticketId === ticket.id)
    .sort((first, second) => compareStrings(first.createdAt, second.createdAt));
  const openNoteForm = () => router.push({ pathname: '/repair/note', params: { ticketId: ticket.id } });

  return (
    <Section title={t('repairs.notes')} action={{ label: t('repairs.noteForm.note.title'), onPress: openNoteForm }}>
      {notes.length === 0 ? (
        <EmptySectionCard message={t('repairs.notesEmpty')} />
      ) : (
        <RowCard>
          {notes.map((note) => (
            <RowContainer key={note.id}>
              <Column isFlexible gap="xs">
                <Text variant="small" selectable>
                  {note.text}
                </Text>
                <Byline memberId={note.authorId} at={note.createdAt} isQueued={note.isQueued} />
              </Column>
            </RowContainer>
          ))}
        </RowCard>
      )}
    </Section>
  );
}
