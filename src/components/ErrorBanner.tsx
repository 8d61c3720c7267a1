import { useTranslate } from '@/hooks/useTranslate';
import { translateError } from '@/i18n/translateError';

import { Banner } from './Banner';

/** Shows why an action failed, and nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }) {
  const t = useTranslate();
  return error ? <Banner tone="danger" icon="alert-circle" title={translateError(t, error)} /> : null;
}
