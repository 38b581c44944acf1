import type { TextStyle } from 'react-native';

export const fonts = { regular: 'Inter400', semiBold: 'Inter600', extraBold: 'Inter800' } as const;

export const ICON_FONT = 'ionicons';

const tabularNumbers: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  banner: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  figure: {
    fontFamily: fonts.extraBold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
    ...tabularNumbers,
  },
  heading: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  lead: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  plain: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  note: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;
