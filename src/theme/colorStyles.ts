// Styles that are built once for each theme, so that a list row allocates none.
import type { Tone, ToneColors } from './colors';
import { createStylesHook } from './themes';

export type ForegroundColor = 'text' | 'muted' | 'primary' | 'onPrimary' | 'onHeader' | Tone;

function mapTones<Style>(tones: ToneColors, buildStyle: (colors: ToneColors[Tone]) => Style) {
  const entries = Object.entries(tones).map(([tone, colors]) => [tone, buildStyle(colors)]);
  return Object.fromEntries(entries) as Record<Tone, Style>;
}

export const useForegroundStyles = createStylesHook(({ colors, tones }) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  primary: { color: colors.primary },
  onPrimary: { color: colors.onPrimary },
  onHeader: { color: colors.onHeader },
  ...mapTones(tones, ({ text }) => ({ color: text })),
}));

export function useForegroundColor(color: ForegroundColor): string {
  return useForegroundStyles()[color].color;
}

/** The pale background of each tone. */
export const useFillStyles = createStylesHook(({ tones }) =>
  mapTones(tones, ({ fill }) => ({ backgroundColor: fill })),
);

/** Each tone's text colour as a background. */
export const useSolidFillStyles = createStylesHook(({ tones }) =>
  mapTones(tones, ({ text }) => ({ backgroundColor: text })),
);
