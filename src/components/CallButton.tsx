import { useDevice } from '@/hooks/useDevice';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useTranslate } from '@/hooks/useTranslate';

import { IconButton } from './IconButton';

export function CallButton({ name, phone }: { name: string; phone: string }) {
  const t = useTranslate();
  const { callPhone } = useDevice();
  const showError = useErrorToast();
  return (
    <IconButton
      icon="call"
      variant="tinted"
      label={t('common.call', { name })}
      onPress={() => void callPhone(phone).catch(showError)}
    />
  );
}
