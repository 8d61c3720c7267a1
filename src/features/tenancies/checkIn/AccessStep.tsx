import { formatMoney } from '@lintel/domain';
import { useWatch } from 'react-hook-form';

import { Avatar } from '@/components/Avatar';
import { Card, RowCard } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { InfoRow } from '@/components/InfoRow';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';

import { type AccessChoice, removeChoice } from '../../credentials/issue/accessChoice';
import { AccessChoices } from '../../credentials/issue/AccessChoices';
import type { LeaseFields, TenantFields } from '../tenancyFormSchemas';
import type { OccupantAccess } from './useOccupantAccess';

interface OccupantCardProps {
  access: OccupantAccess;
  index: number;
  tenantName: string;
}

function OccupantCard({ access: { form }, index, tenantName }: OccupantCardProps) {
  const t = useTranslate();
  const occupant = useWatch({ control: form.control, name: `occupants.${index}` });
  const position = index + 1;
  const role = index === 0 ? t('checkIn.tenant') : t('checkIn.occupant', { position });
  const name = index === 0 ? tenantName : occupant.name.trim() || role;

  function setChoices(choices: AccessChoice[]): void {
    form.setValue(`occupants.${index}.choices`, choices, { shouldDirty: true });
    // Whether the name is required depends on the choices. Confirm validates it again.
    form.clearErrors(`occupants.${index}.name`);
  }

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
          placeholder={t('checkIn.occupantNamePlaceholder')}
          autoComplete="off"
          autoCapitalize="words"
          isLast
        />
      )}
      <AccessChoices
        holderName={name}
        choices={occupant.choices}
        onSelect={(choice) => setChoices([...removeChoice(occupant.choices, choice.type), choice])}
        onDeselect={(type) => setChoices(removeChoice(occupant.choices, type))}
      />
    </Card>
  );
}

interface AccessStepProps {
  access: OccupantAccess;
  tenant: TenantFields;
  lease: LeaseFields;
}

export function AccessStep({ access, tenant, lease }: AccessStepProps) {
  const t = useTranslate();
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
