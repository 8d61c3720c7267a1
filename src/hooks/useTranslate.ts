import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import { i18n } from '@/i18n';

/** The default serves the root error screen, which renders outside the providers. */
export const TranslateContext = createContext<TFunction>(i18n.t);

/** Shares the provider's `t`, because react-i18next's hook copies the i18n instance for each component that mounts. */
export function useTranslate(): TFunction {
  return use(TranslateContext);
}
