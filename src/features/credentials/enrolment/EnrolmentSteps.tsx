import { View } from 'react-native';

import { RowCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, radius } from '@/theme';

const STEPS = ['goToReader', 'followPrompts', 'updates'] as const;

export function EnrolmentSteps({ buildingName }: { buildingName: string }) {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <RowCard>
      {STEPS.map((step, index) => (
        <ListRow
          key={step}
          title={t(`access.enrolment.${step}`, { building: buildingName })}
          details={[t(`access.enrolment.${step}Hint`)]}
          leading={
            <View style={styles.position}>
              <Text variant="strong" color="progress">
                {index + 1}
              </Text>
            </View>
          }
        />
      ))}
    </RowCard>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  position: {
    width: 34,
    height: 34,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.progress.fill,
  },
}));
