import { type CalendarDate, findLeaseTermError, getPresetEndDate } from '@lintel/domain';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import { AmountField } from '@/components/form/AmountField';
import { DateField } from '@/components/form/DateField';
import { FieldPair } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import { translateValidationCode } from '@/i18n/translateError';

import type { LeaseFields, LeaseFormValues } from '../tenancyFormSchemas';
import { findPresetMonths, TermPresets } from '../TermPresets';

type LeaseForm = UseFormReturn<LeaseFormValues, unknown, LeaseFields>;

export function useLeaseTermError({ control }: LeaseForm): string | null {
  const t = useTranslate();
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const errorCode = findLeaseTermError({ startDate, endDate });
  return errorCode && translateValidationCode(t, errorCode);
}

export function LeaseStep({ form }: { form: LeaseForm }) {
  const t = useTranslate();
  const { control, setValue } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const termError = useLeaseTermError(form);
  const setEndDate = (date: CalendarDate) => setValue('endDate', date, { shouldDirty: true });

  function keepPresetTerm(nextStartDate: CalendarDate): void {
    const monthCount = findPresetMonths({ startDate, endDate });
    if (monthCount) setEndDate(getPresetEndDate(nextStartDate, monthCount));
  }

  return (
    <>
      <Card>
        <Text variant="heading">{t('checkIn.leaseTerm')}</Text>
        <DateField control={control} name="startDate" label={t('checkIn.startDate')} onChange={keepPresetTerm} />
        <TermPresets startDate={startDate} endDate={endDate} onSelect={setEndDate} />
        <DateField
          control={control}
          name="endDate"
          label={t('checkIn.endDate')}
          hint={t('checkIn.endDateHint')}
          error={termError}
        />
      </Card>
      <Card>
        <Text variant="heading">{t('checkIn.rentAndDeposit')}</Text>
        <FieldPair>
          <AmountField control={control} name="rent" label={t('checkIn.rent')} />
          <AmountField control={control} name="deposit" label={t('checkIn.deposit')} />
        </FieldPair>
        <TextField
          control={control}
          name="checkInMeterNote"
          label={t('checkIn.meterNote')}
          placeholder={t('checkIn.meterPlaceholder')}
          isLast
        />
      </Card>
    </>
  );
}
