import { View } from 'react-native';

import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, radius } from '@/theme';

import { Card } from './Card';
import { Column, Row } from './Stack';

/** The shape of a list while its records load. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_value, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.tile} />
            <Column gap="sm" isFlexible>
              <View style={[styles.line, styles.shortLine]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  tile: { width: 40, height: 40, borderRadius: radius.tile, backgroundColor: tones.neutral.fill },
  line: { width: '85%', height: 12, borderRadius: radius.full, backgroundColor: tones.neutral.fill },
  shortLine: { width: '50%' },
}));
