import type { TextStyle } from 'react-native';

/** Each weight is its own family: Android ignores `fontWeight` for fonts loaded at run time. */
export const fontFamily = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

/** Android's largest setting. iOS goes up to 3.6, at which a screen's fixed header would fill it. */
export const MAX_TEXT_SCALE = 2;

export const textStyles = {
  display: { fontFamily: fontFamily.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.7 },
  title: { fontFamily: fontFamily.extraBold, fontSize: 28, lineHeight: 37, letterSpacing: -0.5 },
  headline: { fontFamily: fontFamily.extraBold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamily.extraBold, fontSize: 20, lineHeight: 27, letterSpacing: -0.2 },
  subheading: { fontFamily: fontFamily.extraBold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: fontFamily.extraBold, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fontFamily.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamily.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamily.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamily.medium, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fontFamily.extraBold, fontSize: 11, lineHeight: 15 },
  footnote: { fontFamily: fontFamily.bold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fontFamily.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
