import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { ResultHeading } from '@/components/ResultHeading';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import { useTheme } from '@/theme';

const STAGES = { checking: ['uploading', 'checking'], importing: ['uploading', 'saving', 'syncing'] } as const;

interface ImportProgressProps {
  activity: keyof typeof STAGES;
  /** The number of finished stages, plus the finished fraction of the present one. */
  progress: number;
}

export function ImportProgress({ activity, progress }: ImportProgressProps) {
  const t = useTranslate();
  const { colors } = useTheme();
  const stages = STAGES[activity];
  const activeIndex = Math.floor(progress);

  function renderStageIcon(index: number) {
    if (index < activeIndex) return <Icon name="checkmark-circle" color="success" />;
    if (index > activeIndex) return <Icon name="ellipse-outline" color="muted" />;
    return <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />;
  }

  return (
    <>
      <ResultHeading
        icon="document-text"
        tone="info"
        title={t(`ledger.${activity}`)}
        message={t(`ledger.${activity}Message`)}
      />
      <Card>
        <ProgressBar segments={[{ value: progress, color: colors.primary }]} total={stages.length} />
        {stages.map((stage, index) => (
          <Row key={stage} gap="md">
            {renderStageIcon(index)}
            <Column isFlexible>
              <Text variant={index === activeIndex ? 'strong' : 'small'} color={index > activeIndex ? 'muted' : 'text'}>
                {t(`ledger.stages.${stage}`)}
              </Text>
            </Column>
            {stage === 'uploading' && (
              <Text variant="small" color="muted">
                {Math.floor(100 * Math.min(progress, 1))}%
              </Text>
            )}
          </Row>
        ))}
      </Card>
    </>
  );
}
