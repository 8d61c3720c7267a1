import { useEffect } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';

import { useAction } from '@/hooks/useAction';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, radius, spacing } from '@/theme';

import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface ConfirmDialogProps {
  icon: IconName;
  tone?: 'danger' | 'warning' | 'info';
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog closes when this succeeds, and shows the error when it fails. */
  onConfirm: () => unknown;
  onClose: () => void;
}

/** An icon dialog that is open while it is mounted. */
export function ConfirmDialog({
  icon,
  tone = 'danger',
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const t = useTranslate();
  const styles = useStyles();
  const confirmation = useAction(async () => {
    await onConfirm();
    onClose();
  });
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={styles.centred}
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.dialog}>
          <IconTile icon={icon} tone={tone} size="dialog" />
          <Column gap="sm">
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            <Text variant="small" color="muted" align="center">
              {message}
            </Text>
          </Column>
          <ErrorBanner error={confirmation.error} />
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={tone === 'danger' ? 'danger' : 'primary'}
              isLoading={confirmation.isPending}
              onPress={confirmation.run}
            />
            <Button label={cancelLabel ?? t('common.cancel')} variant="outline" onPress={onClose} />
          </Column>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  centred: { flexGrow: 1, padding: spacing.xl, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: 360,
    padding: spacing.xl,
    gap: spacing.lg,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
}));
