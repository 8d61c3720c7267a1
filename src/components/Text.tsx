import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ForegroundColor, typography, useForegroundStyles } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ForegroundColor;
  align?: 'center' | 'right';
  children: ReactNode;
}

export const MAX_FONT_SCALE = 1.6;

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const textStyle = [styles[variant], useForegroundStyles()[color], align && styles[align], style];
  return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={textStyle} {...props} />;
}

const styles = StyleSheet.create({ ...typography, center: { textAlign: 'center' }, right: { textAlign: 'right' } });
