import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, radius, sizes, spacing } from '@/theme';

import type { BiometricType } from './ConsentNotice';

export function ConsentStatus({ type, onRetake }: { type: BiometricType; onRetake?: () => void }) {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <Row gap="sm" aria-live="polite" style={styles.status}>
      <Icon name="checkmark-circle" color="success" />
      <Text variant="small" color="success" style={styles.message}>
        {t(`access.consent.given.${type}`)}
      </Text>
      {onRetake && (
        <Touchable onPress={onRetake} style={styles.retake}>
          <Text variant="strong" color="success">
            {t('access.camera.retake')}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  status: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: tones.success.fill,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  retake: { alignSelf: 'stretch', paddingHorizontal: spacing.md, borderRadius: radius.tile, justifyContent: 'center' },
}));
