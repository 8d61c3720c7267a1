import {
  amountTextSchema,
  findRenewalError,
  formatAmount,
  formatMoney,
  getPresetEndDate,
  getRenewalStartDate,
  isRevocationStarted,
  LIMITS,
  type MinorUnits,
  type Tenancy,
} from '@lintel/domain';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { AmountField } from '@/components/form/AmountField';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useRoomRecords } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectToday } from '@/redux/selectors';

import { LeaseProgress } from './LeaseProgress';
import { type RenewalFields, renewalFormSchema } from './tenancyFormSchemas';
import { TermPresets } from './TermPresets';
import { useTenancyLabel } from './useTenancyLabel';

const DEFAULT_RENEWAL_MONTHS = 12;

function describeRentChange(t: TFunction, oldRent: MinorUnits, newRent = oldRent): string {
  const amounts = { rent: formatMoney(oldRent), difference: formatMoney(Math.abs(newRent - oldRent)) };
  if (newRent === oldRent) return t('tenants.renewal.presentRent', amounts);
  return t(newRent > oldRent ? 'tenants.renewal.higherRent' : 'tenants.renewal.lowerRent', amounts);
}

function TermHeading({ title, detail }: { title: string; detail: string }) {
  return (
    <Row gap="xs" justify="space-between" isWrapping>
      <Text variant="heading">{title}</Text>
      <Text variant="small" color="muted">
        {detail}
      </Text>
    </Row>
  );
}

function AccessNotice({ tenancy }: { tenancy: Tenancy }) {
  const t = useTranslate();
  const credentials = useRoomRecords('credentials', tenancy.roomId).filter(
    (credential) => credential.tenancyId === tenancy.id && !isRevocationStarted(credential),
  );
  if (credentials.length === 0) return null;
  const hasOverride = credentials.some(({ endDateOverride }) => endDateOverride !== null);
  return (
    <Banner
      tone="info"
      icon="key"
      title={t('tenants.renewal.accessContinues')}
      message={hasOverride ? t('tenants.renewal.overridesStay') : t('tenants.renewal.accessMessage')}
    />
  );
}

interface RenewalFormProps {
  tenancy: Tenancy;
  initialFields?: RenewalFields;
  onSubmit: (fields: RenewalFields) => Promise<void>;
}

export function RenewalForm({ tenancy: initialTenancy, initialFields, onSubmit }: RenewalFormProps) {
  const t = useTranslate();
  const { formatDate } = useFormatters();
  // Saving changes `endDate`, which would mark the input as invalid while the screen closes.
  const [tenancy] = useState(initialTenancy);
  const today = useAppSelector(selectToday);
  const subtitle = useTenancyLabel(tenancy);
  const startDate = getRenewalStartDate(tenancy);
  const form = useZodForm(renewalFormSchema, {
    endDate: initialFields?.endDate ?? getPresetEndDate(startDate, DEFAULT_RENEWAL_MONTHS),
    rent: formatAmount(initialFields?.rent ?? tenancy.rent),
  });
  const { control, setValue } = form;
  const [endDate, rentText] = useWatch({ control, name: ['endDate', 'rent'] });
  const errorCode = findRenewalError(tenancy, endDate);

  return (
    <FormScreen
      title={t('tenants.renewal.title')}
      subtitle={subtitle}
      form={form}
      submitLabel={t('tenants.renewal.confirm')}
      isSubmitDisabled={errorCode !== null}
      onSubmit={onSubmit}
    >
      <Card>
        <TermHeading
          title={t('tenants.renewal.presentLease')}
          detail={t('rooms.rentPerMonth', { rent: formatMoney(tenancy.rent) })}
        />
        <LeaseProgress tenancy={tenancy} />
      </Card>
      <Card>
        <TermHeading
          title={t('tenants.renewal.newTerm')}
          detail={t('tenants.renewal.startsOn', { date: formatDate(startDate) })}
        />
        <TermPresets
          startDate={startDate}
          endDate={endDate}
          onSelect={(date) => setValue('endDate', date, { shouldDirty: true })}
        />
        <DateField
          control={control}
          name="endDate"
          label={t('tenants.renewal.endDate')}
          hint={t('checkIn.endDateHint')}
          warning={endDate < today && t('tenants.pastEndDate')}
          error={errorCode && t(`errors.${errorCode}`, LIMITS)}
        />
        <AmountField
          control={control}
          name="rent"
          label={t('checkIn.rent')}
          hint={t('tenants.renewal.rentHint', {
            change: describeRentChange(t, tenancy.rent, amountTextSchema.safeParse(rentText).data),
            deposit: formatMoney(tenancy.deposit),
          })}
          isLast
        />
      </Card>
      <AccessNotice tenancy={tenancy} />
    </FormScreen>
  );
}
