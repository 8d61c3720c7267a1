import {
  applyLeaseDates,
  findLeaseCorrectionErrors,
  formatAmount,
  getLatestTerm,
  isRevocationStarted,
  LIMITS,
  type Tenancy,
} from '@lintel/domain';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { AmountField } from '@/components/form/AmountField';
import { DateField } from '@/components/form/DateField';
import { FieldPair } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { StepperField } from '@/components/form/StepperField';
import { useZodForm } from '@/components/form/useZodForm';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useRoomRecords } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectNow, selectTimeZone, selectToday } from '@/redux/selectors';

import { type LeaseCorrectionFields, leaseCorrectionFormSchema } from './tenancyFormSchemas';
import { useTenancyLabel } from './useTenancyLabel';

/** Names the credentials that cannot take the dates of `correctedTenancy`, before saving revokes them. */
function RevocationNotice({ correctedTenancy }: { correctedTenancy: Tenancy }) {
  const t = useTranslate();
  const now = useAppSelector(selectNow);
  const timeZone = useAppSelector(selectTimeZone);
  const roomCredentials = useRoomRecords('credentials', correctedTenancy.roomId);
  const labels = applyLeaseDates(correctedTenancy, roomCredentials, { now, timeZone })
    .filter(isRevocationStarted)
    .map(({ holderName, type }) => `${holderName} · ${t(`credentials.types.${type}`)}`);
  if (labels.length === 0) return null;
  return <Banner tone="warning" icon="key" title={t('tenants.correction.revokes')} message={labels.join('\n')} />;
}

interface LeaseCorrectionFormProps {
  tenancy: Tenancy;
  initialFields: LeaseCorrectionFields;
  onSubmit: (fields: LeaseCorrectionFields) => Promise<void>;
}

export function LeaseCorrectionForm({ tenancy, initialFields, onSubmit }: LeaseCorrectionFormProps) {
  const t = useTranslate();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const subtitle = useTenancyLabel(tenancy);
  const form = useZodForm(leaseCorrectionFormSchema, {
    startDate: initialFields.startDate,
    endDate: initialFields.endDate,
    rent: formatAmount(initialFields.rent),
    deposit: formatAmount(initialFields.deposit),
    occupants: String(initialFields.occupants),
  });
  const { control } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const errorCodes = findLeaseCorrectionErrors(tenancy, { startDate, endDate }, today);
  const hasDateError = Boolean(errorCodes.startDate ?? errorCodes.endDate);

  const [firstTerm] = tenancy.previousTerms;
  const termBoundaries = firstTerm && {
    startDate: t('tenants.correction.firstTermEnds', { date: formatDate(firstTerm.endDate) }),
    endDate: t('tenants.correction.latestTermStarts', { date: formatDate(getLatestTerm(tenancy).startDate) }),
  };

  function describeDateError(field: keyof typeof errorCodes): string | null {
    const errorCode = errorCodes[field];
    if (!errorCode) return null;
    return termBoundaries && errorCode !== 'lease_too_long' ? termBoundaries[field] : t(`errors.${errorCode}`, LIMITS);
  }

  return (
    <FormScreen
      title={t('tenants.correctLease')}
      subtitle={subtitle}
      form={form}
      submitLabel={t('common.save')}
      isSubmitDisabled={hasDateError}
      onSubmit={onSubmit}
    >
      <Card>
        <Text variant="small" color="muted">
          {t('tenants.correction.purpose')}
        </Text>
        <DateField
          control={control}
          name="startDate"
          label={t('checkIn.startDate')}
          warning={startDate > today && t('tenants.correction.futureStartDate')}
          error={describeDateError('startDate')}
        />
        <DateField
          control={control}
          name="endDate"
          label={t('checkIn.endDate')}
          hint={t('checkIn.endDateHint')}
          warning={endDate < today && t('tenants.pastEndDate')}
          error={describeDateError('endDate')}
        />
        {!hasDateError && <RevocationNotice correctedTenancy={{ ...tenancy, startDate, endDate }} />}
      </Card>
      <Card>
        <FieldPair>
          <AmountField
            control={control}
            name="rent"
            label={t('checkIn.rent')}
            hint={firstTerm && t('tenants.correction.rentHint')}
          />
          <AmountField control={control} name="deposit" label={t('checkIn.deposit')} isLast />
        </FieldPair>
        <StepperField control={control} name="occupants" label={t('checkIn.headcount')} max={LIMITS.occupants} />
      </Card>
    </FormScreen>
  );
}
