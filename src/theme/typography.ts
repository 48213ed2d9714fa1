import type {TextStyle} from 'react-native';

export const fonts = {
  regular: 'Nunito-Regular',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
};

export const typography = {
  caption: {fontFamily: fonts.bold, fontSize: 11},
  small: {fontFamily: fonts.regular, fontSize: 13},
  smallStrong: {fontFamily: fonts.extraBold, fontSize: 13},
  body: {fontFamily: fonts.regular, fontSize: 16},
  bodyStrong: {fontFamily: fonts.extraBold, fontSize: 16},
  heading: {fontFamily: fonts.extraBold, fontSize: 18},
  title: {fontFamily: fonts.extraBold, fontSize: 22},
  number: {fontFamily: fonts.black, fontSize: 22},
  display: {fontFamily: fonts.black, fontSize: 34, lineHeight: 42},
  hero: {fontFamily: fonts.black, fontSize: 52, lineHeight: 60},
  score: {fontFamily: fonts.black, fontSize: 88, lineHeight: 102},
} satisfies Record<string, TextStyle>;

/** Limits the system's text size where the width is fixed: the bars of a screen and side-by-side names. */
export const FIXED_WIDTH_FONT_SCALE = 1.4;

export type TextVariant = keyof typeof typography;

/** Text that is already large grows less, as it does in the system's own styles. */
export const MAXIMUM_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.7,
  display: 1.4,
  hero: 1.2,
  score: 1,
};
