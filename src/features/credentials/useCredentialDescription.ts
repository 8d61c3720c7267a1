import { ENROLMENT_WINDOW_SECONDS, getValidityDates, type Timestamp } from '@lintel/domain';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectNow, selectProfile } from '@/redux/selectors';
import type { CachedRecord } from '@/services/sync/chunks';

import { type CredentialProblem, findProblem, getCredentialActions } from './credentialActions';
import { useTimeRangeFormatter } from './useTimeRangeFormatter';

export function translateProblem(t: TFunction, problem: CredentialProblem): string {
  return problem === 'unconfirmed' || problem === 'needsReset' || problem === 'validityUnconfirmed'
    ? t(`credentials.${problem}`)
    : t(`credentials.errors.${problem}`);
}

function explainState(t: TFunction, credential: CachedRecord<'credentials'>, now: Timestamp): string | null {
  if (credential.state === 'revoking' && credential.isQueued) return t('sync.doorStillOpens');
  if (credential.removedByMemberId) return t('credentials.removedByHand');
  if (credential.state === 'pending' && credential.attempts > 0) return t('credentials.stillTrying');
  if (!credential.enrolmentDeadline) return null;
  const minutes = Math.min(dayjs(credential.enrolmentDeadline).diff(now, 'minute'), ENROLMENT_WINDOW_SECONDS / 60);
  return t('credentials.minutesLeft', { minutes: Math.max(0, minutes) });
}

/** A credential in the user's words, with what the member can do about it. */
export function useCredentialDescription(credential: CachedRecord<'credentials'>) {
  const t = useTranslate();
  const { formatDate, formatDateRange, formatDateTime } = useFormatters();
  const formatTimeRange = useTimeRangeFormatter();
  const { member, organisation } = useAppSelector(selectProfile);
  const now = useAppSelector(selectNow);
  const problem = findProblem(credential, now);
  const dates = getValidityDates(credential, organisation.timeZone);
  const isVisitor = credential.tenancyId === null;
  return {
    typeName: isVisitor ? t('credentials.visitorPasscode') : t(`credentials.types.${credential.type}`),
    start: isVisitor ? formatDateTime(credential.validFrom) : formatDate(dates.startDate),
    end: isVisitor ? formatDateTime(credential.validTo) : formatDate(dates.endDate),
    period: isVisitor ? formatTimeRange(credential) : formatDateRange(dates),
    problem,
    explanation: problem ? translateProblem(t, problem) : explainState(t, credential, now),
    ...getCredentialActions(credential, member, now),
  };
}
