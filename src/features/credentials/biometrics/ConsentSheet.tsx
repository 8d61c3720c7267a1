import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTranslate } from '@/hooks/useTranslate';
import { radius, sizes, spacing } from '@/theme';

import { type BiometricType, ConsentNotice } from './ConsentNotice';

interface ConsentSheetProps {
  type: BiometricType;
  holderName: string;
  onConsent: () => void;
  onClose: () => void;
}

export function ConsentSheet({ type, holderName: name, onConsent, onClose }: ConsentSheetProps) {
  const t = useTranslate();
  const [isChecked, setIsChecked] = useState(false);
  const agreement = t(`access.consent.agreement.${type}`, { name });
  return (
    <Sheet title={t(`access.consent.title.${type}`)} onClose={onClose}>
      <Text variant="small" color="muted">
        {t('access.consent.handOver', { name })}
      </Text>
      <ConsentNotice type={type} />
      <Touchable
        role="checkbox"
        aria-label={agreement}
        aria-checked={isChecked}
        onPress={() => setIsChecked(!isChecked)}
        style={styles.checkbox}
      >
        <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={26} color={isChecked ? 'primary' : 'muted'} />
        <Text variant="label" style={styles.agreement}>
          {agreement}
        </Text>
      </Touchable>
      <Button label={t('access.consent.accept')} isDisabled={!isChecked} onPress={onConsent} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  agreement: { flex: 1 },
});
