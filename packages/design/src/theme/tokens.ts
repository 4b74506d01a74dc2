export const darkColors = {
  background: '#101418',
  surface: '#171F26',
  surfaceRaised: '#1F2932',
  border: '#2A3640',
  text: '#F7FAFC',
  textSecondary: '#B8C4CC',
  textMuted: '#8D9AA5',
  accent: '#7DD3FC',
  onAccent: '#0A1117',
  danger: '#F87171',
  warning: '#FBBF24',
  success: '#34D399',
  skeptic: '#F9A8D4',
  builder: '#FDBA74',
  strategist: '#C4B5FD',
  humanist: '#6EE7B7',
  explorer: '#FDE047',
};

/** Each advisor id is also a colour name. */
export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

export const lightColors: Colors = {
  background: '#F4F7F9',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EFF3',
  border: '#D5DEE4',
  text: '#101418',
  textSecondary: '#3F4D58',
  textMuted: '#5B6975',
  accent: '#0369A1',
  onAccent: '#FFFFFF',
  danger: '#B91C1C',
  warning: '#92400E',
  success: '#047857',
  skeptic: '#BE185D',
  builder: '#B43C0B',
  strategist: '#6D28D9',
  humanist: '#047857',
  explorer: '#7A6200',
};

/** The same in both themes, because the drawing is exported as an image. */
export const whiteboardColors = {
  paper: '#FFFFFF',
  black: '#101418',
  blue: '#0369A1',
  red: '#DC2626',
  green: '#047857',
} as const;

export const scrimColor = '#05080B';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const radius = { sm: 10, md: 14, lg: 24, full: 999 } as const;
export const durationMs = { fast: 120, normal: 200, slow: 320 } as const;

export const layout = {
  gutter: space.lg,
  touchTarget: 44,
  carTouchTarget: 88,
  contentWidth: 720,
  wideBreakpoint: 900,
} as const;

/** The weight is in the family name: with `fontWeight`, Android would embolden the file again. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.extraBold, fontSize: 56, lineHeight: 62, letterSpacing: -1.5 },
  display: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 39, letterSpacing: -0.9 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23, letterSpacing: -0.1 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 23, letterSpacing: -0.1 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;
