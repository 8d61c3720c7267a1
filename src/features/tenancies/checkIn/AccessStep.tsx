import { formatMoney } from '@lintel/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Card, RowCard } from '@/components/Card';
import { ChoiceTile } from '@/components/ChoiceTile';
import { TextField } from '@/components/form/TextField';
import { InfoRow } from '@/components/InfoRow';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';

import { CREDENTIAL_ICONS } from '../../credentials/credentialStatus';
import type { LeaseFields, TenantFields } from '../tenancyFormSchemas';
import type { OccupantAccess } from './useOccupantAccess';

interface OccupantCardProps {
  access: OccupantAccess;
  index: number;
  tenantName: string;
}

function OccupantCard({ access: { form }, index, tenantName }: OccupantCardProps) {
  const { t } = useTranslation();
  const occupant = useWatch({ control: form.control, name: `occupants.${index}` });
  const position = index + 1;
  const role = index === 0 ? t('checkIn.tenant') : t('checkIn.occupant', { position });
  const name = index === 0 ? tenantName : occupant.name.trim() || role;
  const label = t('credentials.types.passcode');
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} tone={index === 0 ? 'info' : 'progress'} />
        <Column isFlexible>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          {name !== role && (
            <Text variant="caption" color="muted">
              {role}
            </Text>
          )}
        </Column>
      </Row>
      {index > 0 && (
        <TextField
          control={form.control}
          name={`occupants.${index}.name`}
          label={t('checkIn.occupantName', { position })}
          placeholder={t('common.optional')}
          autoComplete="off"
          autoCapitalize="words"
          isLast
        />
      )}
      <Row gap="sm">
        <ChoiceTile
          role="checkbox"
          icon={CREDENTIAL_ICONS.passcode}
          label={label}
          accessibleName={`${label}, ${name}`}
          isSelected={occupant.hasPasscode}
          onPress={() => form.setValue(`occupants.${index}.hasPasscode`, !occupant.hasPasscode)}
        />
      </Row>
    </Card>
  );
}

interface AccessStepProps {
  access: OccupantAccess;
  tenant: TenantFields;
  lease: LeaseFields;
}

export function AccessStep({ access, tenant, lease }: AccessStepProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  return (
    <>
      {Array.from({ length: tenant.occupants }, (_value, index) => (
        <OccupantCard key={index} access={access} index={index} tenantName={tenant.name} />
      ))}
      <RowCard>
        <InfoRow label={t('checkIn.lease')} value={formatDateRange(lease)} />
        <InfoRow label={t('checkIn.rent')} value={formatMoney(lease.rent)} />
        <InfoRow label={t('checkIn.deposit')} value={formatMoney(lease.deposit)} />
      </RowCard>
    </>
  );
}
