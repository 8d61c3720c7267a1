import { isExpired } from '@lintel/domain';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/Stack';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectNow, selectTimeZone } from '@/redux/selectors';

import { useTimeRangeFormatter } from '../useTimeRangeFormatter';
import { TimeField } from './TimeField';
import {
  resolveVisitPeriod,
  START_OPTIONS,
  type VisitorFields,
  type VisitorFormValues,
  visitPeriodSchema,
} from './visitorFormSchema';

const PRESET_HOUR_COUNTS = ['1', '2', '4', '24', '72'];

export function VisitPeriodFields({ form }: { form: UseFormReturn<VisitorFormValues, unknown, VisitorFields> }) {
  const t = useTranslate();
  const formatTimeRange = useTimeRangeFormatter();
  const now = useAppSelector(selectNow);
  const timeZone = useAppSelector(selectTimeZone);
  const { control } = form;
  const values = useWatch({ control });
  const period = visitPeriodSchema.safeParse(values).data;
  const validity = period && resolveVisitPeriod(period, now, timeZone);
  const hasEnded = validity && isExpired(validity, now);

  return (
    <>
      <Card>
        <ChoiceField
          control={control}
          name="start"
          label={t('access.visitor.starts')}
          options={START_OPTIONS.map((value) => ({ value, label: t(`access.visitor.startOptions.${value}`) }))}
        />
        {values.start === 'scheduled' && (
          <Row gap="md" isWrapping>
            <View style={styles.day}>
              <DateField control={control} name="startDate" label={t('access.visitor.day')} />
            </View>
            <View style={styles.time}>
              <TimeField control={control} name="startTime" label={t('access.visitor.time')} />
            </View>
          </Row>
        )}
        <TextField control={control} name="hourCount" label={t('access.visitor.hours')} inputMode="decimal" isLast />
        <ChipGroup label={t('access.visitor.commonDurations')}>
          {PRESET_HOUR_COUNTS.map((hours) => (
            <Chip
              key={hours}
              label={t('access.visitor.hourCount', { hours })}
              isSelected={hours === values.hourCount}
              onPress={() => form.setValue('hourCount', hours, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ChipGroup>
      </Card>
      {validity && (
        <Banner
          tone={hasEnded ? 'danger' : 'info'}
          icon="time"
          title={formatTimeRange(validity)}
          message={hasEnded ? t('errors.validity_expired') : t('access.visitor.period')}
        />
      )}
    </>
  );
}

// A Chinese date needs more than half of the row.
const styles = StyleSheet.create({ day: { flexGrow: 1, minWidth: 190 }, time: { flexGrow: 1 } });
