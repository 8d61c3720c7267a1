import type { RepairTicket } from '../entities';
import { describeRoomRecord, type EditSubject } from '../operations/defineOperation';

const SUMMARY_LENGTH = 60;

/** The start of the description, on one line. It is cut between code points, so that no emoji is split. */
export function summarizeTicket({ description }: Pick<RepairTicket, 'description'>): string {
  const characters = [...description.replace(/\s+/g, ' ')];
  return characters.slice(0, SUMMARY_LENGTH).join('') + (characters.length > SUMMARY_LENGTH ? '…' : '');
}

export function describeTicket(ticket: RepairTicket): EditSubject {
  return describeRoomRecord(ticket, summarizeTicket(ticket));
}
