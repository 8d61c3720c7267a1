import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useToast } from '@/components/providers/ToastProvider';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useDevice } from '@/hooks/useDevice';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useTranslate } from '@/hooks/useTranslate';
import { replaceNoBreakSpaces } from '@/i18n/replaceNoBreakSpaces';
import type { CachedRecord } from '@/services/sync/chunks';
import { createStylesHook, radius, spacing } from '@/theme';

import { CredentialBadge } from './CredentialBadge';

interface PasscodeCardProps {
  passcode: string;
  period: string;
  shareMessage: string;
  credential: CachedRecord<'credentials'> | undefined;
  /** True when the passcode will never open the door. */
  isVoid: boolean;
}

export function PasscodeCard({ passcode, period, shareMessage, credential, isVoid }: PasscodeCardProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { copyText, shareText } = useDevice();
  const showToast = useToast();
  const showError = useErrorToast();
  const digits = [...passcode];
  const copyPasscode = () => void copyText(passcode).then(() => showToast(t('common.copied')), showError);

  return (
    <Card>
      <Row gap="sm" accessible role="img" aria-label={t('credentials.passcodeLabel', { digits: digits.join(' ') })}>
        {digits.map((digit, index) => (
          <View key={index} style={[styles.digitBox, isVoid && styles.voidDigitBox]}>
            <Text
              variant="headline"
              color={isVoid ? 'neutral' : 'info'}
              maxFontSizeMultiplier={1.2}
              style={[styles.digit, isVoid && styles.voidDigit]}
            >
              {digit}
            </Text>
          </View>
        ))}
      </Row>
      <Column gap="sm" align="center" aria-live="polite">
        <Text variant="caption" color="muted" align="center">
          {period}
        </Text>
        {credential && <CredentialBadge credential={credential} />}
      </Column>
      {!isVoid && (
        <Row gap="md">
          <Button label={t('common.copy')} icon="copy-outline" variant="outline" isFlexible onPress={copyPasscode} />
          <Button
            label={t('common.share')}
            icon="share-outline"
            variant="outline"
            isFlexible
            onPress={() => void shareText(replaceNoBreakSpaces(shareMessage)).catch(showError)}
          />
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  digitBox: {
    flex: 1,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    alignItems: 'center',
    backgroundColor: tones.info.fill,
  },
  voidDigitBox: { backgroundColor: tones.neutral.fill },
  digit: { fontSize: 30, lineHeight: 40 },
  voidDigit: { textDecorationLine: 'line-through' },
}));
