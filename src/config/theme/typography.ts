/** Each weight is its own family. Setting `fontWeight` as well makes Android use the system font. */
export const FONT_FAMILIES = {
  regular: 'Nunito-Regular',
  semiBold: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
} as const;

export const MAX_FONT_SCALE = 2;

export const TEXT_VARIANTS = {
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 22, lineHeight: 29 },
  header: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;
export type TextVariant = keyof typeof TEXT_VARIANTS;
