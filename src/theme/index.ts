export { brandColors, type Tone } from './colors';
export { radius } from './radius';
export { shadows } from './shadows';
export { sizes, spacing } from './spacing';
export { createStylesHook, type ForegroundColor, useForegroundColor, useTheme } from './themes';
export { fontFaces, typography } from './typography';
