import Ionicons from '@expo/vector-icons/Ionicons';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import { brandColors, radius } from '@/theme';

const STEPS = [
  { name: 'tenant', icon: 'person' },
  { name: 'lease', icon: 'document-text' },
  { name: 'access', icon: 'key' },
] as const;

type CheckInStep = (typeof STEPS)[number]['name'];

export function StepIndicator({ step }: { step: CheckInStep }) {
  const t = useTranslate();
  const currentIndex = STEPS.findIndex(({ name }) => name === step);
  const label = t('checkIn.stepPosition', {
    position: currentIndex + 1,
    total: STEPS.length,
    name: t(`checkIn.steps.${step}`),
  });
  return (
    <Row accessible role="img" aria-label={label} style={styles.steps}>
      {STEPS.map(({ name, icon }, index) => (
        <Fragment key={name}>
          {index > 0 && <View style={styles.line} />}
          <View style={[styles.circle, index > currentIndex && styles.laterCircle]}>
            <Ionicons
              name={index < currentIndex ? 'checkmark' : icon}
              size={16}
              color={index > currentIndex ? brandColors.white : brandColors.blue}
            />
          </View>
          <Text variant={index === currentIndex ? 'strong' : 'small'} color="onHeader" maxFontSizeMultiplier={1.1}>
            {t(`checkIn.steps.${name}`)}
          </Text>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 6, paddingHorizontal: 6 },
  line: { flex: 1, height: 2, borderRadius: radius.full, backgroundColor: brandColors.white, opacity: 0.4 },
  circle: {
    width: 30,
    height: 30,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: brandColors.white,
  },
  laterCircle: { backgroundColor: brandColors.translucentWhite },
});
