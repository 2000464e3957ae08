import { StyleSheet } from 'react-native';

/**
 * PostScript names. Select a weight or italics through these: with `fontWeight` or `fontStyle`,
 * Android falls back to the system font.
 */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  italic: 'Inter-Italic',
  semiBoldItalic: 'Inter-SemiBoldItalic',
  mono: 'JetBrainsMono-Regular',
} as const;

export const typography = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 42, letterSpacing: -0.9 },
  pageTitle: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  headline: { fontFamily: fonts.semiBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  sectionTitle: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  rowStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  labelStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  code: {
    fontFamily: fonts.mono,
    fontSize: 13,
    lineHeight: 20,
    fontVariant: ['no-contextual', 'no-common-ligatures'],
  },
});

export type TextVariant = keyof typeof typography;

/** Limit on system text scaling in headers and bars, which would otherwise displace the content. */
export const MAX_TITLE_FONT_SCALE = 1.4;
