import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import { brandColors, radius } from '@/theme';

export const QR_CODE_SIZE = 232;
const QUIET_ZONE_MODULES = 4;

/** Black on white in both themes, because not every scanner reads an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { data: rows, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES });
  const squares = rows.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join('')} fill={brandColors.black} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ code: { borderRadius: radius.card, backgroundColor: brandColors.white } });
