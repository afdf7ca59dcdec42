export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { small: 8, field: 12, card: 16, sheet: 20, banner: 24, full: 999 } as const;

export const TOUCH_TARGET = 44;

export const fonts = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semibold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
  plate: 'BarlowCondensed-SemiBold',
} as const;

export const typeScale = {
  display: { fontSize: 24, lineHeight: 34, fontFamily: fonts.bold },
  // Any tighter, and a one-line title loses the dots under a final ي.
  title: { fontSize: 20, lineHeight: 32, fontFamily: fonts.bold },
  heading: { fontSize: 18, lineHeight: 26, fontFamily: fonts.bold },
  strong: { fontSize: 16, lineHeight: 24, fontFamily: fonts.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fonts.regular },
  label: { fontSize: 14, lineHeight: 21, fontFamily: fonts.semibold },
  small: { fontSize: 14, lineHeight: 21, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 18, fontFamily: fonts.regular },
} as const;
