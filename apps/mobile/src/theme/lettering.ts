import type { TextStyle } from 'react-native';

export const face = { plain: 'Inter400', firm: 'Inter600', heavy: 'Inter800' } as const;

export const ICON_FACE = 'ionicons';

const figures: TextStyle = { fontVariant: ['tabular-nums'] };

export const lettering = {
  banner: { fontFamily: face.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  figure: { fontFamily: face.heavy, fontSize: 24, lineHeight: 30, letterSpacing: -0.4, ...figures },
  heading: { fontFamily: face.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  lead: { fontFamily: face.firm, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: face.firm, fontSize: 14, lineHeight: 20 },
  plain: { fontFamily: face.plain, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: face.firm, fontSize: 12, lineHeight: 16 },
  note: { fontFamily: face.plain, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;
