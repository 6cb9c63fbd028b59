const lightColors = {
  background: '#F9F7F1',
  surface: '#FFFFFF',
  surfaceVariant: '#EFECE2',
  divider: '#E0DCCF',
  outline: '#8A8674',
  onSurface: '#191C19',
  onSurfaceVariant: '#4B4F47',
  primary: '#14472F',
  onPrimary: '#F9F7F1',
  primaryContainer: '#E2EADF',
  wood: '#F0E4C8',
  growthRing: '#CDB98C',
  warning: '#7A4E00',
  error: '#96301F',
  water: '#CFDEE3',
  userPosition: '#2B6594',
  scrim: '#191C1980',
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

const darkColors: ThemeColors = {
  background: '#151A17',
  surface: '#1E2521',
  surfaceVariant: '#262E29',
  divider: '#333D36',
  outline: '#75816F',
  onSurface: '#EEEBE0',
  onSurfaceVariant: '#B9BBAF',
  primary: '#A5CBA8',
  onPrimary: '#151A17',
  primaryContainer: '#26352B',
  wood: '#3A3627',
  growthRing: '#6B6244',
  warning: '#E6BC62',
  error: '#F0A08F',
  water: '#161E22',
  userPosition: '#8DBDE6',
  scrim: '#000000A6',
};

export const themeColors = { light: lightColors, dark: darkColors };

export const fontFamilies = {
  serifMedium: 'Spectral_500Medium',
  serifSemiBold: 'Spectral_600SemiBold',
};

export const typography = {
  title: { fontFamily: fontFamilies.serifSemiBold, fontSize: 32, lineHeight: 42 },
  figure: { fontFamily: fontFamilies.serifSemiBold, fontSize: 27, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.serifSemiBold, fontSize: 20, lineHeight: 28 },
  row: { fontFamily: fontFamilies.serifSemiBold, fontSize: 17, lineHeight: 24 },
  option: { fontFamily: fontFamilies.serifMedium, fontSize: 16, lineHeight: 21 },
  body: { fontSize: 16, lineHeight: 23 },
  secondary: { fontSize: 14, lineHeight: 20 },
  footnote: { fontSize: 13, lineHeight: 18 },
  caption: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24 };

export const CORNER_RADIUS = 12;
export const MIN_TOUCH_TARGET = 48;
export const TRANSITION_DURATION_MS = 220;
export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Limits on the system text size. Display text starts large, so it grows less. */
export const MAX_FONT_SCALE = { text: 2, display: 1.4, fixedArea: 1.25 };
