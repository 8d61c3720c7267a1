import { isAwaitingDoor, isRevocationStarted, type RoomLocation } from '@lintel/domain';

import { Button } from '@/components/Button';
import { ResultHeading } from '@/components/ResultHeading';
import { useFastPolling } from '@/hooks/useFastPolling';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';

import { CredentialFacts } from '../detail/CredentialFacts';
import { CredentialSummary } from '../detail/CredentialSummary';
import { ProblemAdvice } from '../detail/ProblemAdvice';
import { useCredentialDescription } from '../useCredentialDescription';
import { useRetrySync } from '../useRetrySync';
import { EnrolmentCountdown } from './EnrolmentCountdown';
import { EnrolmentSteps } from './EnrolmentSteps';

interface EnrolmentStatusProps {
  credential: CachedRecord<'credentials'>;
  location: RoomLocation;
}

export function EnrolmentStatus({ credential, location }: EnrolmentStatusProps) {
  const t = useTranslate();
  const { period, problem, mainAction } = useCredentialDescription(credential);
  const retrySync = useRetrySync();
  useFastPolling(isAwaitingDoor(credential));

  if (isRevocationStarted(credential)) return <CredentialSummary credential={credential} />;
  if (credential.state === 'active') {
    return (
      <>
        <ResultHeading
          icon="checkmark-circle"
          tone="success"
          title={t('access.enrolment.enrolled')}
          message={t('access.enrolment.enrolledMessage', { period })}
        />
        <CredentialFacts credential={credential} location={location} />
      </>
    );
  }
  if (problem) {
    return (
      <>
        <ResultHeading
          icon="finger-print"
          tone="danger"
          title={t('access.enrolment.failed')}
          message={t('access.enrolment.failedMessage')}
        />
        <ProblemAdvice problem={problem} credential={credential} location={location} />
        {mainAction === 'retryEnrolment' && (
          <Button label={t('access.actions.retryEnrolment')} icon="refresh" onPress={() => retrySync(credential.id)} />
        )}
      </>
    );
  }
  return (
    <>
      <EnrolmentCountdown credential={credential} />
      <EnrolmentSteps buildingName={location.building.name} />
    </>
  );
}
