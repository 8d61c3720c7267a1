import type { RepairTicket } from '../entities';
import { describeRoomRecord, type EditSubject } from '../operations/defineOperation';

const SUMMARY_LENGTH = 60;
/** A longer run without spaces, such as a URL or a Thai sentence, is cut like Chinese text. */
const MAX_WORD_LENGTH = 20;

/** Hermes has no Intl.Segmenter. The excluded range holds Chinese characters, their punctuation and surrogates. */
const TRAILING_WORD = /[^ \u2E80-\uFFFF]*$/;
const TRAILING_PUNCTUATION = /[ ,.;:，。、；：]+$/;

/** The start of the description, on one line. It is cut between words, and never inside a surrogate pair. */
export function summarizeTicket({ description }: Pick<RepairTicket, 'description'>): string {
  const text = description.replace(/\s+/g, ' ');
  const characters = [...text];
  if (characters.length <= SUMMARY_LENGTH) return text;

  // A word that includes the first character beyond the limit does not fit.
  const overflowingText = characters.slice(0, SUMMARY_LENGTH + 1).join('');
  const wordLength = overflowingText.length - overflowingText.search(TRAILING_WORD);
  const droppedCount = wordLength >= 1 && wordLength <= MAX_WORD_LENGTH ? wordLength : 1;
  const summary = characters.slice(0, SUMMARY_LENGTH + 1 - droppedCount).join('');
  return `${summary.replace(TRAILING_PUNCTUATION, '')}…`;
}

export function describeTicket(ticket: RepairTicket): EditSubject {
  return describeRoomRecord(ticket, summarizeTicket(ticket));
}
