import { Banner } from '@/components/Banner';
import { useSentInvitations } from '@/hooks/queries/useInvitations';
import { useTranslate } from '@/hooks/useTranslate';

/** Members come from the cache, so a staff list can be on screen without its invitations. */
export function InvitationsErrorBanner() {
  const t = useTranslate();
  const { error, refetch } = useSentInvitations();
  if (!error) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={t('staff.invitationsFailed')}
      message={t('staff.invitationsRetry')}
      onPress={() => void refetch()}
    />
  );
}
