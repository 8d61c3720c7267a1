import { DomainError, emailSchema, LIMITS, phoneSchema } from '@lintel/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { ErrorBanner } from '@/components/ErrorBanner';
import { EmailField } from '@/components/form/EmailField';
import { PhoneField } from '@/components/form/PhoneField';
import { useZodForm } from '@/components/form/useZodForm';
import { Text } from '@/components/Text';
import { useRequestCode } from '@/hooks/queries/useSignIn';
import { useAction } from '@/hooks/useAction';
import { useTranslate } from '@/hooks/useTranslate';

import { AuthScreen } from './AuthScreen';
import { CONTACT_METHODS, type ContactMethod } from './contactMethods';

const phoneFormSchema = z.object({ address: phoneSchema });
const emailFormSchema = z.object({ address: emailSchema });

/** The seconds until a resend, when `error` only says that a code was sent moments ago. Rethrows any other error. */
function getResendDelaySeconds(error: unknown): number {
  const seconds = error instanceof DomainError && error.details.retryAfterSeconds;
  if (typeof seconds === 'number' && seconds <= LIMITS.verificationCodeResendSeconds) return seconds;
  throw error;
}

function openVerifyScreen(address: string, resendDelaySeconds: number): void {
  router.push({ pathname: '/verify', params: { address, resendAtMs: Date.now() + resendDelaySeconds * 1000 } });
}

export function SignInScreen() {
  const t = useTranslate();
  const [method, setMethod] = useState<ContactMethod>('phone');
  const phoneForm = useZodForm(phoneFormSchema, { address: '' });
  const emailForm = useZodForm(emailFormSchema, { address: '' });
  const form = method === 'phone' ? phoneForm : emailForm;
  const requestCode = useRequestCode();

  async function sendCode({ address }: { address: string }): Promise<void> {
    const delaySeconds = await requestCode
      .mutateAsync(address)
      .then(() => LIMITS.verificationCodeResendSeconds, getResendDelaySeconds);
    openVerifyScreen(address, delaySeconds);
  }
  const submission = useAction(() => form.handleSubmit(sendCode)());
  const fieldProps = {
    control: form.control,
    name: 'address',
    returnKeyType: 'send',
    inputAccessoryViewButtonLabel: t('auth.sendCode'),
    onSubmitEditing: submission.run,
  } as const;

  return (
    <AuthScreen title={t('auth.signIn')} message={t('auth.signInMessage')}>
      <ChipGroup label={t('auth.signInWith')}>
        {CONTACT_METHODS.map((option) => (
          <Chip
            key={option}
            label={t(`auth.methods.${option}`)}
            isSelected={option === method}
            onPress={() => setMethod(option)}
          />
        ))}
      </ChipGroup>
      {method === 'phone' ? (
        <PhoneField {...fieldProps} label={t('auth.phoneNumber')} autoComplete="tel" />
      ) : (
        <EmailField {...fieldProps} label={t('auth.emailAddress')} autoComplete="email" />
      )}
      <ErrorBanner error={submission.error} />
      <Button label={t('auth.sendCode')} isLoading={submission.isPending} onPress={submission.run} />
      <Text variant="caption" color="muted" align="center">
        {t('auth.newHere')}
      </Text>
    </AuthScreen>
  );
}
