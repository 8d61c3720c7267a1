import {
  amountTextSchema,
  calendarDateSchema,
  findDeductionError,
  findMoveOutDateError,
  formatAmount,
  isRevocationStarted,
  optionalNoteSchema,
  type Tenancy,
} from '@lintel/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { AmountField } from '@/components/form/AmountField';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Section } from '@/components/Section';
import { Row } from '@/components/Stack';
import { useRoomRecords } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectToday } from '@/redux/selectors';

import { CredentialCard } from '../credentials/CredentialCard';
import { RefundCard } from './RefundCard';
import { useTenancyLabel } from './useTenancyLabel';

const formSchema = z.object({
  movedOutAt: calendarDateSchema,
  depositDeduction: amountTextSchema,
  deductionReason: optionalNoteSchema,
  meterNote: optionalNoteSchema,
});
type MoveOutFields = z.output<typeof formSchema>;

interface MoveOutFormProps {
  tenancy: Tenancy;
  initialFields?: MoveOutFields;
  onSubmit: (fields: MoveOutFields) => Promise<void>;
}

export function MoveOutForm({ tenancy, initialFields, onSubmit }: MoveOutFormProps) {
  const t = useTranslate();
  const today = useAppSelector(selectToday);
  const subtitle = useTenancyLabel(tenancy);
  const credentials = useRoomRecords('credentials', tenancy.roomId).filter(
    (credential) => !isRevocationStarted(credential),
  );
  const form = useZodForm(formSchema, {
    movedOutAt: today,
    deductionReason: '',
    meterNote: '',
    ...initialFields,
    depositDeduction: formatAmount(initialFields?.depositDeduction ?? 0),
  });
  const { control } = form;
  const { deposit, checkInMeterNote } = tenancy;
  const [movedOutAt, deductionText] = useWatch({ control, name: ['movedOutAt', 'depositDeduction'] });
  const depositDeduction = amountTextSchema.safeParse(deductionText).data;
  const dateError = findMoveOutDateError(movedOutAt, today);
  const deductionError = findDeductionError({ deposit, depositDeduction: depositDeduction ?? 0 });

  return (
    <FormScreen
      title={t('moveOut.title')}
      subtitle={subtitle}
      form={form}
      submitLabel={t('moveOut.confirm')}
      submitVariant="danger"
      isSubmitDisabled={Boolean(dateError ?? deductionError)}
      onSubmit={onSubmit}
    >
      <Card>
        <Row gap="md" align="flex-start" isWrapping>
          <View style={styles.date}>
            <DateField
              control={control}
              name="movedOutAt"
              label={t('moveOut.date')}
              error={dateError && t(`errors.${dateError}`)}
            />
          </View>
          <View style={styles.deduction}>
            <AmountField
              control={control}
              name="depositDeduction"
              label={t('moveOut.deduction')}
              error={deductionError && t(`errors.${deductionError}`)}
            />
          </View>
        </Row>
        <TextField
          control={control}
          name="deductionReason"
          label={t('moveOut.reason')}
          placeholder={t('common.optional')}
        />
        <TextField
          control={control}
          name="meterNote"
          label={t('moveOut.meterNote')}
          placeholder={t('checkIn.meterPlaceholder')}
          hint={checkInMeterNote ? t('moveOut.openingMeter', { note: checkInMeterNote }) : undefined}
          isLast
        />
      </Card>
      <RefundCard deposit={deposit} depositDeduction={deductionError ? undefined : depositDeduction} />
      <Section title={t('moveOut.accessToRemove')}>
        {tenancy.hasUnmanagedAccess && (
          <Banner tone="warning" icon="key" title={t('moveOut.oldAccess')} message={t('moveOut.oldAccessSteps')} />
        )}
        {(credentials.length > 0 || !tenancy.hasUnmanagedAccess) && <CredentialCard credentials={credentials} />}
      </Section>
    </FormScreen>
  );
}

// A Chinese date needs more than half of the row.
const styles = StyleSheet.create({ date: { flexGrow: 1, minWidth: 190 }, deduction: { flexGrow: 1, flexBasis: 120 } });
