import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { brandColors } from '@/theme';

/** Fills its parent with the header gradient. */
export function GradientBackground() {
  const gradientId = useId();
  const [startColor, middleColor, endColor] = brandColors.gradient;
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0.3" y1="0" x2="0.7" y2="1">
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={0.65} stopColor={middleColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
