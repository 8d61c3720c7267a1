import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { brandColors } from '@/theme';

const SQUARE_PATH = 'M0 0H100V100H0Z';
const OVAL_PATH = 'M50 10a31 40 0 1 0 0 80a31 40 0 1 0 0 -80Z';

/** Dims the square viewfinder outside the oval that the face should fill. */
export function FaceGuide() {
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path d={SQUARE_PATH + OVAL_PATH} fillRule="evenodd" fill={brandColors.black} fillOpacity={0.5} />
        <Path
          d={OVAL_PATH}
          fill="none"
          stroke={brandColors.white}
          strokeWidth={0.8}
          strokeDasharray="2.8 2.8"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
