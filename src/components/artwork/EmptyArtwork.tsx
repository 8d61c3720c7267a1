import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { brandColors, type Tone, useTheme } from '@/theme';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

const WIDTH = 200;
const HEIGHT = 100;

/** An icon between two small houses. */
export function EmptyArtwork({ icon, tone }: { icon: IconName; tone: Tone }) {
  const { colors, tones } = useTheme();
  return (
    <View style={styles.artwork} aria-hidden>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <G fill={tones[tone].fill}>
          <Rect x={18} y={40} width={34} height={58} rx={6} />
          <Rect x={148} y={56} width={34} height={42} rx={6} />
          <Rect x={4} y={95} width={192} height={4} rx={2} />
          <Circle cx={42} cy={20} r={4} />
          <Circle cx={176} cy={38} r={3} />
        </G>
        <G fill={colors.card}>
          <Rect x={25} y={50} width={7} height={9} rx={2} />
          <Rect x={25} y={66} width={7} height={9} rx={2} />
          <Rect x={38} y={66} width={7} height={9} rx={2} />
          <Rect x={168} y={66} width={7} height={9} rx={2} />
        </G>
        <G fill={brandColors.litWindow}>
          <Rect x={38} y={50} width={7} height={9} rx={2} />
          <Rect x={155} y={66} width={7} height={9} rx={2} />
          <Circle cx={156} cy={18} r={5} />
        </G>
      </Svg>
      <IconTile icon={icon} tone={tone} size="hero" />
    </View>
  );
}

const styles = StyleSheet.create({ artwork: { width: WIDTH, height: HEIGHT, alignSelf: 'center' } });
