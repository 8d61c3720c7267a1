import { brandColors, createStylesHook, type ForegroundColor, radius, sizes } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { plain: 'muted', tinted: 'info', header: 'onHeader' } satisfies Record<string, ForegroundColor>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
}

export function IconButton({ icon, label, onPress, variant = 'plain' }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  tinted: { backgroundColor: tones.info.fill },
  header: { backgroundColor: brandColors.translucentWhite },
}));
