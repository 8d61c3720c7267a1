import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { usePreferences } from '@/components/providers/PreferencesProvider';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useTranslate } from '@/hooks/useTranslate';
import { brandColors, radius, sizes, spacing } from '@/theme';

export function LanguageToggle() {
  const t = useTranslate();
  const { language, updatePreferences } = usePreferences();
  const showError = useErrorToast();
  const toggleLanguage = () => void updatePreferences({ language: language === 'en' ? 'zh' : 'en' }).catch(showError);
  return (
    <Touchable onPress={toggleLanguage} style={styles.toggle}>
      <Icon name="language" size={18} color="onHeader" />
      <Text variant="strong" color="onHeader">
        {t('auth.otherLanguage')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: brandColors.translucentWhite,
  },
});
