import { useToast } from '@/components/providers/ToastProvider';
import { translateError } from '@/i18n/translateError';

import { useTranslate } from './useTranslate';

/** Returns a rejection handler for an action that has no banner of its own to show an error. */
export function useErrorToast(): (error: unknown) => void {
  const t = useTranslate();
  const showToast = useToast();
  return (error) => showToast(translateError(t, error));
}
