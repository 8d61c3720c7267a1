export { brandColors, type Tone } from './colors';
export {
  type ForegroundColor,
  useFillStyles,
  useForegroundColor,
  useForegroundStyles,
  useSolidFillStyles,
} from './colorStyles';
export { radius } from './radius';
export { shadows } from './shadows';
export { sizes, spacing } from './spacing';
export { createStylesHook, useTheme } from './themes';
export { fontFaces, typography } from './typography';
