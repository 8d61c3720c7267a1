import { formatAddress, LIMITS } from '@lintel/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ApiError } from '@/api/errors';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useToast } from '@/components/providers/ToastProvider';
import { Column } from '@/components/Stack';
import { useRequestCode, useVerifyCode } from '@/hooks/queries/useSignIn';
import { useAction } from '@/hooks/useAction';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import { useTranslate } from '@/hooks/useTranslate';

import { AuthScreen } from './AuthScreen';
import { CODE_LENGTH, CodeInput } from './CodeInput';

function restartResendCountdown(): void {
  router.setParams({ resendAtMs: Date.now() + LIMITS.verificationCodeResendSeconds * 1000 });
}

export function VerifyScreen() {
  const t = useTranslate();
  const showToast = useToast();
  const { address = '', resendAtMs = '0' } = useLocalSearchParams<{ address?: string; resendAtMs?: string }>();
  const secondsUntilResend = useSecondsUntil(Number(resendAtMs));
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode(address);
  const requestCode = useRequestCode();
  const verification = useAction((enteredCode: string) => verifyCode.mutateAsync(enteredCode));

  const resending = useAction(async () => {
    verifyCode.reset();
    await requestCode.mutateAsync(address);
    setCode('');
    restartResendCountdown();
    showToast(t('auth.codeResent'));
  });

  function changeCode(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === CODE_LENGTH) verification.run(nextCode);
  }

  return (
    <AuthScreen title={t('auth.enterCode')} message={t('auth.codeSentTo', { address: formatAddress(address) })}>
      <CodeInput value={code} hasError={verifyCode.error instanceof ApiError} onChange={changeCode} />
      <ErrorBanner error={verifyCode.error ?? resending.error} />
      <Button
        label={t('auth.signIn')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.run(code)}
      />
      <Column>
        <Button
          label={secondsUntilResend > 0 ? t('auth.resendIn', { count: secondsUntilResend }) : t('auth.resend')}
          variant="text"
          isCompact
          isDisabled={secondsUntilResend > 0}
          isLoading={resending.isPending}
          onPress={resending.run}
        />
        <Button label={t('auth.changeAddress')} variant="text" isCompact onPress={() => router.dismissTo('/sign-in')} />
      </Column>
    </AuthScreen>
  );
}
