import { LANGUAGES } from '@lintel/domain';
import { getLocales } from 'expo-localization';
import { createContext, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDevice } from '@/hooks/useDevice';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { TranslateContext } from '@/hooks/useTranslate';
import { i18n } from '@/i18n';
import type { KeyValueStorage } from '@/services/device/storageServices';
import { STORAGE_KEYS } from '@/services/storageKeys';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({ language: z.enum(LANGUAGES), appearance: z.enum(APPEARANCES) });
type Preferences = z.output<typeof preferencesSchema>;

interface PreferencesContextValue extends Preferences {
  /** The change applies at once. The promise rejects when it could not be stored for the next start. */
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

const PreferencesContext = createContext<PreferencesContextValue | null>(null);

/** Follows the phone's own settings until a choice is stored and readable. */
async function loadPreferences(storage: KeyValueStorage): Promise<Preferences> {
  try {
    return preferencesSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEYS.preferences)) ?? 'null'));
  } catch {
    return { language: getLocales()[0].languageCode === 'zh' ? 'zh' : 'en', appearance: 'system' };
  }
}

export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { keyValueStorage } = useDevice();
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    void loadPreferences(keyValueStorage).then(async (storedPreferences) => {
      await i18n.changeLanguage(storedPreferences.language);
      setPreferences(storedPreferences);
    });
  }, [keyValueStorage]);
  if (!preferences) return null;

  const updatePreferences = async (changes: Partial<Preferences>) => {
    const nextPreferences = { ...preferences, ...changes };
    setPreferences(nextPreferences);
    await i18n.changeLanguage(nextPreferences.language);
    await keyValueStorage.setItem(STORAGE_KEYS.preferences, JSON.stringify(nextPreferences));
  };
  return (
    <PreferencesContext value={{ ...preferences, updatePreferences }}>
      <TranslateContext value={t}>{children}</TranslateContext>
    </PreferencesContext>
  );
}

export function usePreferences(): PreferencesContextValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
