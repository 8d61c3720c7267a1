import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ForegroundColor, typography, useForegroundColor } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ForegroundColor;
  align?: 'center' | 'right';
  children: ReactNode;
}

export const MAX_FONT_SCALE = 1.6;

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const textStyle = { color: useForegroundColor(color), textAlign: align };
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[typography[variant], textStyle, style]} {...props} />
  );
}
