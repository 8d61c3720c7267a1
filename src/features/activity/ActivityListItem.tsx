import { type ActivityEvent, addDays, type CalendarDate, getCalendarDate } from '@lintel/domain';
import { View } from 'react-native';

import { Divider } from '@/components/Card';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectTimeZone, selectToday } from '@/redux/selectors';
import { createStylesHook, radius, spacing } from '@/theme';

import { ActivityRow } from './ActivityRow';

function useDayLabel(date: CalendarDate): string {
  const t = useTranslate();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  if (date === today) return t('activity.today');
  return date === addDays(today, -1) ? t('activity.yesterday') : formatDate(date);
}

interface ActivityListItemProps {
  event: ActivityEvent;
  newerEvent: ActivityEvent | undefined;
  olderEvent: ActivityEvent | undefined;
}

/** One event's part of its day's card. The day's newest event also draws the heading. */
export function ActivityListItem({ event, newerEvent, olderEvent }: ActivityListItemProps) {
  const styles = useStyles();
  const timeZone = useAppSelector(selectTimeZone);
  const date = getCalendarDate(event.at, timeZone);
  const dayLabel = useDayLabel(date);
  const isFirst = !newerEvent || getCalendarDate(newerEvent.at, timeZone) !== date;
  const isLast = !olderEvent || getCalendarDate(olderEvent.at, timeZone) !== date;
  return (
    <View>
      {isFirst && (
        <Text role="heading" variant="heading" style={styles.heading}>
          {dayLabel}
        </Text>
      )}
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {!isFirst && <Divider />}
        <ActivityRow event={event} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: { paddingBottom: spacing.sm, paddingLeft: 2 },
  row: { backgroundColor: colors.card, overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card, marginBottom: spacing.lg },
}));
