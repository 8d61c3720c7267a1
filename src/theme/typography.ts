// Each style names its weight as well as its font file: Chinese glyphs come from the system font.
export const fontFaces = {
  regular: { fontFamily: 'Inter_400Regular', fontWeight: '400' },
  medium: { fontFamily: 'Inter_500Medium', fontWeight: '500' },
  semiBold: { fontFamily: 'Inter_600SemiBold', fontWeight: '600' },
  display: { fontFamily: 'Poppins_600SemiBold', fontWeight: '600' },
} as const;

export const typography = {
  display: { ...fontFaces.display, fontSize: 40, lineHeight: 52 },
  headline: { ...fontFaces.display, fontSize: 24, lineHeight: 32 },
  number: { ...fontFaces.display, fontSize: 22, lineHeight: 30 },
  title: { ...fontFaces.display, fontSize: 20, lineHeight: 28 },
  heading: { ...fontFaces.semiBold, fontSize: 16, lineHeight: 24 },
  body: { ...fontFaces.regular, fontSize: 16, lineHeight: 24 },
  strong: { ...fontFaces.semiBold, fontSize: 14, lineHeight: 20 },
  label: { ...fontFaces.medium, fontSize: 14, lineHeight: 20 },
  small: { ...fontFaces.regular, fontSize: 14, lineHeight: 20 },
  badge: { ...fontFaces.medium, fontSize: 12, lineHeight: 17 },
  caption: { ...fontFaces.regular, fontSize: 12, lineHeight: 17 },
} as const;
