import { View } from 'react-native';

import { createStylesHook, radius } from '@/theme';

interface ProgressBarProps {
  segments: { value: number; color: string }[];
  total: number;
}

/** Decorative: the figures stand beside it as text. */
export function ProgressBar({ segments, total }: ProgressBarProps) {
  const styles = useStyles();
  const remainder = total - segments.reduce((sum, { value }) => sum + value, 0);
  return (
    <View style={styles.track} aria-hidden>
      {segments.map(
        ({ value, color }) => value > 0 && <View key={color} style={{ flex: value, backgroundColor: color }} />,
      )}
      {remainder > 0 && <View style={{ flex: remainder }} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    height: 8,
    borderRadius: radius.full,
    backgroundColor: colors.border,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
  },
}));
