import { StyleSheet, View } from 'react-native';

import { radius, type Tone, useFillStyles } from '@/theme';

import { Icon, type IconName } from './Icon';

const ICON_SIZES = { row: 20, dialog: 30, hero: 48 };

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon, tone = 'info', size = 'row' }: IconTileProps) {
  const fill = useFillStyles()[tone];
  return (
    <View style={[styles.tile, styles[size], fill]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  row: { width: 40, height: 40, borderRadius: radius.tile },
  dialog: { width: 64, height: 64, borderRadius: radius.full, alignSelf: 'center' },
  hero: { width: 88, height: 88, borderRadius: radius.full, alignSelf: 'center' },
});
