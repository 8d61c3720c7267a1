import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/providers/ToastProvider';
import { translateError } from '@/i18n/translateError';

/** Returns a rejection handler for an action that has no banner of its own to show an error. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (error) => showToast(translateError(t, error));
}
