import { useLocalSearchParams } from 'expo-router';

import { useTranslate } from '@/hooks/useTranslate';
import { translateRejection } from '@/i18n/translateError';
import { useAppSelector } from '@/redux/hooks';
import { selectRejection } from '@/redux/selectors';

import { Banner } from '../Banner';

/** Says why the server rejected the edit that this form was opened to correct. */
export function RejectionBanner() {
  const t = useTranslate();
  const { rejectedItemId } = useLocalSearchParams<{ rejectedItemId?: string }>();
  const rejection = useAppSelector((state) => selectRejection(state, rejectedItemId));
  if (!rejection) return null;
  return (
    <Banner tone="danger" icon="close-circle" title={t('sync.notSaved')} message={translateRejection(t, rejection)} />
  );
}
