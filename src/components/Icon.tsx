import Ionicons from '@expo/vector-icons/Ionicons';

import { type ForegroundColor, useForegroundColor } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={useForegroundColor(color)} aria-hidden />;
}
