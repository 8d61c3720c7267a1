import { ENROLMENT_WINDOW_SECONDS, type Timestamp } from '@lintel/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';
import { spacing, useTheme } from '@/theme';

const RING = { cx: 50, cy: 50, r: 47, strokeWidth: 5.5 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

function CountdownRing({ remainingFraction }: { remainingFraction: number }) {
  const { colors, tones } = useTheme();
  const diameter = useIsNarrow() ? 128 : 188;
  return (
    <View style={styles.ring} aria-hidden>
      <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
        <Circle {...RING} fill={colors.card} stroke={colors.border} />
        {remainingFraction > 0 && (
          <Circle
            {...RING}
            fill="none"
            stroke={tones.progress.text}
            strokeLinecap="round"
            strokeDasharray={`${remainingFraction * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name="finger-print" size={diameter / 2} color={remainingFraction > 0 ? 'progress' : 'muted'} />
      </Column>
    </View>
  );
}

function formatDuration(seconds: number): string {
  return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

function RunningCountdown({ deadline }: { deadline: Timestamp }) {
  const t = useTranslate();
  // A phone whose clock is behind the server's would otherwise show more than the whole window.
  const remainingSeconds = Math.min(useSecondsUntil(Date.parse(deadline)), ENROLMENT_WINDOW_SECONDS);
  return (
    <Column align="center">
      <CountdownRing remainingFraction={remainingSeconds / ENROLMENT_WINDOW_SECONDS} />
      <Text role="timer" variant="display" style={styles.digits}>
        {formatDuration(remainingSeconds)}
      </Text>
      <Text variant="small" color="muted" align="center">
        {remainingSeconds > 0 ? t('access.enrolment.waiting') : t('access.enrolment.timeUp')}
      </Text>
    </Column>
  );
}

/** Counts down to the server's deadline, which exists only once the door has opened the enrolment. */
export function EnrolmentCountdown({ credential }: { credential: CachedRecord<'credentials'> }) {
  const t = useTranslate();
  if (credential.enrolmentDeadline) return <RunningCountdown deadline={credential.enrolmentDeadline} />;
  return (
    <Column align="center" gap="xs">
      <CountdownRing remainingFraction={0} />
      <Text variant="title" align="center">
        {credential.isQueued ? t('access.enrolment.queued') : t('access.enrolment.pending')}
      </Text>
      <Text variant="small" color="muted" align="center">
        {t('access.enrolment.notStarted')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ ring: { marginVertical: spacing.md }, digits: { fontVariant: ['tabular-nums'] } });
