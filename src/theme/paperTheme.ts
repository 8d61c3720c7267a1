import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './themes';
import { fontFaces } from './typography';

export function createPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { ...fontFaces.regular, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      inverseSurface: colors.text,
      inverseOnSurface: colors.card,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: tones.danger.text,
      backdrop: colors.backdrop,
    },
  };
}
