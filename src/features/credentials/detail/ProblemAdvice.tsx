import { type Credential, isExpired, type RoomLocation } from '@lintel/domain';
import { router } from 'expo-router';

import { Banner } from '@/components/Banner';
import { RowCard } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectNow } from '@/redux/selectors';

import { type CredentialProblem, getProblemTone } from '../credentialActions';
import { translateProblem } from '../useCredentialDescription';

function DoorAddressCard({ location: { community, building } }: { location: RoomLocation }) {
  const t = useTranslate();
  const canEdit = usePermission('manageProperties');
  const editCommunity = () => router.push({ pathname: '/community/edit', params: { communityId: community.id } });
  const editBuilding = () => router.push({ pathname: '/building/edit', params: { buildingId: building.id } });
  return (
    <RowCard>
      <InfoRow
        label={t('communities.siteId')}
        value={community.doorSystemSiteId ?? t('access.detail.notSet')}
        onPress={canEdit ? editCommunity : undefined}
      />
      <InfoRow
        label={t('communities.gatewayId')}
        value={building.gatewayId ?? t('access.detail.notSet')}
        onPress={canEdit ? editBuilding : undefined}
      />
    </RowCard>
  );
}

interface ProblemAdviceProps {
  problem: CredentialProblem;
  credential: Credential;
  location: RoomLocation;
}

/** The cause of a problem, and what to do about it. */
export function ProblemAdvice({ problem, credential, location }: ProblemAdviceProps) {
  const t = useTranslate();
  const now = useAppSelector(selectNow);
  const isExpiredFailure = credential.state === 'failed' && isExpired(credential, now);
  return (
    <>
      <Banner
        tone={getProblemTone(problem)}
        icon="warning"
        title={translateProblem(t, problem)}
        message={t(`access.advice.${isExpiredFailure ? 'expired' : problem}`)}
      />
      {problem === 'door_not_found' && <DoorAddressCard location={location} />}
    </>
  );
}
