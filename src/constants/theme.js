import { DARK_COLORS, LIGHT_COLORS } from '@gablewise/core/brand';

// One family for each weight: Android ignores fontWeight on bundled fonts.
export const FONTS = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  heavy: 'Inter-ExtraBold',
};

const style = (weight, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily: FONTS[weight],
  fontSize,
  lineHeight,
  letterSpacing,
});

export const TYPE = {
  hero: style('heavy', 32, 40, -0.9),
  title: style('heavy', 24, 30, -0.5),
  figure: style('heavy', 20, 26, -0.4),
  section: style('bold', 16, 22, -0.15),
  input: style('regular', 16, 22),
  label: style('semibold', 14, 20),
  body: style('regular', 14, 20),
  tag: style('semibold', 12, 16),
  caption: style('regular', 12, 17),
};

// The same in both themes, since these lie on photos or the blue header.
const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  glass: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(15, 23, 42, 0.68)',
};

const createTheme = (isDark, colors, shadows) => ({
  isDark,
  shadows,
  colors: { ...colors, ...FIXED_COLORS },
  /** The fill on which each tone of text or icon stands. */
  fills: {
    accent: colors.tint,
    link: colors.tint,
    good: colors.goodFill,
    caution: colors.cautionFill,
    danger: colors.dangerFill,
    neutral: colors.neutralFill,
    white: FIXED_COLORS.scrim,
  },
});

export const THEMES = {
  light: createTheme(false, LIGHT_COLORS, {
    card: '0 2px 10px rgba(15, 23, 42, 0.07)',
    raised: '0 10px 24px rgba(15, 23, 42, 0.12)',
    glow: '0 6px 16px rgba(30, 144, 255, 0.35)',
  }),
  dark: createTheme(true, DARK_COLORS, {
    card: '0 2px 10px rgba(0, 0, 0, 0.15)',
    raised: '0 10px 24px rgba(0, 0, 0, 0.4)',
    glow: '0 6px 16px rgba(75, 163, 255, 0.25)',
  }),
};

export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 680;

/** Keeps content at a readable width on tablets. */
export const COLUMN = {
  width: '100%',
  maxWidth: COLUMN_WIDTH,
  alignSelf: 'center',
};

export const FILL = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
};
