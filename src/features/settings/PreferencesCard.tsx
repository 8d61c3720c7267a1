import { LANGUAGES } from '@lintel/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { RowCard } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { OptionSheet } from '@/components/OptionSheet';
import { APPEARANCES, usePreferences } from '@/components/providers/PreferencesProvider';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useTranslate } from '@/hooks/useTranslate';

import { useSyncSummary } from '../sync/useSyncSummary';

export function PreferencesCard() {
  const t = useTranslate();
  const { language, appearance, updatePreferences } = usePreferences();
  const syncSummary = useSyncSummary();
  const showError = useErrorToast();
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | null>(null);
  return (
    <>
      <RowCard>
        <InfoRow
          icon="language"
          label={t('settings.language')}
          value={t(`settings.languages.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <InfoRow
          icon="moon"
          label={t('settings.appearance')}
          value={t(`settings.appearances.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <InfoRow
          icon={syncSummary.icon}
          label={t('sync.title')}
          value={syncSummary.label}
          onPress={() => router.push('/sync')}
        />
      </RowCard>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          selectedValue={language}
          onSelect={(value) => void updatePreferences({ language: value }).catch(showError)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
          selectedValue={appearance}
          onSelect={(value) => void updatePreferences({ appearance: value }).catch(showError)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
