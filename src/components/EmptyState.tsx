import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslate } from '@/hooks/useTranslate';
import { spacing, type Tone } from '@/theme';

import { EmptyArtwork } from './artwork/EmptyArtwork';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  /** `danger` for an error, so that it never looks like an empty list. */
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'info', title, message, children }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <EmptyArtwork icon={icon} tone={tone} />
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="small" color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

export function NoResults() {
  const t = useTranslate();
  return (
    <EmptyState icon="search" tone="neutral" title={t('common.noResults')} message={t('common.noResultsMessage')} />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
  message: { maxWidth: 280, alignSelf: 'center' },
});
