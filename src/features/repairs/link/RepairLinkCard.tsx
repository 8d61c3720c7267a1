import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing, useTheme } from '@/theme';

import { QR_CODE_SIZE, QrCode } from './QrCode';

/** `url` is undefined while the link loads. */
export function RepairLinkCard({ url }: { url: string | undefined }) {
  const t = useTranslate();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Column align="center" justify="center" style={styles.code}>
        {url ? (
          <QrCode text={url} label={t('repairs.link.qrCode')} />
        ) : (
          <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
        )}
      </Column>
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {t('repairs.link.scan')}
        </Text>
        <Text variant="small" color="muted" align="center">
          {t('repairs.link.scanHint')}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xl }, code: { height: QR_CODE_SIZE } });
