import { type CalendarDate, countDaysBetween, isTenancyOverdue, type LeaseDates, type Tenancy } from '@lintel/domain';
import type { TFunction } from 'i18next';

import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectToday } from '@/redux/selectors';
import { useTheme } from '@/theme';

function describeTimeLeft(t: TFunction, { startDate, endDate }: LeaseDates, today: CalendarDate): string {
  if (today < startDate) return t('rooms.startsIn', { count: countDaysBetween(today, startDate) });
  if (today > endDate) return t('rooms.daysOverdue', { count: countDaysBetween(endDate, today) });
  return today === endDate ? t('rooms.endsToday') : t('rooms.daysLeft', { count: countDaysBetween(today, endDate) });
}

export function LeaseProgress({ tenancy }: { tenancy: Tenancy }) {
  const t = useTranslate();
  const { colors, tones } = useTheme();
  const { formatDateRange } = useFormatters();
  const today = useAppSelector(selectToday);
  const isOverdue = isTenancyOverdue(tenancy, today);
  const elapsedDays = Math.max(0, countDaysBetween(tenancy.startDate, today));
  return (
    <Column gap="sm">
      <ProgressBar
        segments={[{ value: elapsedDays, color: isOverdue ? tones.danger.text : colors.primary }]}
        total={countDaysBetween(tenancy.startDate, tenancy.endDate)}
      />
      <Row gap="xs" justify="space-between" isWrapping>
        <Text variant="caption" color="muted">
          {formatDateRange(tenancy)}
        </Text>
        <Text variant="badge" color={isOverdue ? 'danger' : 'text'}>
          {describeTimeLeft(t, tenancy, today)}
        </Text>
      </Row>
    </Column>
  );
}
