import { formatMoney, getLatestTerm, type Tenancy } from '@lintel/domain';
import { router } from 'expo-router';

import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { InfoRow } from '@/components/InfoRow';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useFormatters } from '@/hooks/useFormatters';
import { usePermission } from '@/hooks/usePermission';
import { formatRoomLabel, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';

export function LeaseSection({ tenancy }: { tenancy: Tenancy }) {
  const t = useTranslate();
  const { formatDateRange } = useFormatters();
  const location = useRoomLocation(tenancy.roomId);
  const canCorrect = usePermission('manageTenancies') && tenancy.status === 'active';
  const isRenewed = tenancy.previousTerms.length > 0;
  const openForm = () => router.push({ pathname: '/lease/edit', params: { tenancyId: tenancy.id } });

  return (
    <>
      <Section
        title={t('tenants.lease')}
        action={canCorrect && { label: t('tenants.correctLease'), onPress: openForm }}
      >
        <RowCard>
          {location && (
            <InfoRow
              label={t('rooms.room')}
              value={formatRoomLabel(location)}
              onPress={location.room.deletedAt ? undefined : () => router.push(`/room/${tenancy.roomId}`)}
            />
          )}
          <InfoRow
            label={isRenewed ? t('tenants.latestTerm') : t('tenants.term')}
            value={formatDateRange(getLatestTerm(tenancy))}
          />
          <InfoRow label={t('checkIn.rent')} value={formatMoney(tenancy.rent)} />
          <InfoRow label={t('checkIn.deposit')} value={formatMoney(tenancy.deposit)} />
          <InfoRow label={t('tenants.occupants')} value={String(tenancy.occupants)} />
          {tenancy.checkInMeterNote !== null && (
            <InfoRow label={t('checkIn.meterNote')} value={tenancy.checkInMeterNote} />
          )}
        </RowCard>
      </Section>
      {isRenewed && (
        <Section title={t('tenants.earlierTerms')}>
          <RowCard>
            {[...tenancy.previousTerms].reverse().map((term) => (
              <ListRow
                key={term.endDate}
                title={formatDateRange(term)}
                details={[t('rooms.rentPerMonth', { rent: formatMoney(term.rent) })]}
                leading={<IconTile icon="document-text" tone="neutral" />}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}
