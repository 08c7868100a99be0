import type { TextStyle } from 'react-native';

export const colors = {
  background: '#161638',
  card: 'rgba(30,30,76,0.62)',
  sheet: '#1E1E4C',
  toast: '#34346E',
  tabBar: 'rgba(22,22,56,0.8)',
  tabBarOpaque: '#231D39',
  backdrop: 'rgba(8,8,24,0.6)',
  border: 'rgba(255,255,255,0.1)',
  strongBorder: 'rgba(255,255,255,0.22)',
  chip: 'rgba(255,255,255,0.1)',
  secondaryButton: 'rgba(255,255,255,0.16)',
  darkButton: 'rgba(22,22,56,0.4)',
  selected: '#FFFFFF',
  accent: '#F97353',
  profit: '#62E09A',
  loss: '#FF9A8F',
  info: '#A9A2FF',
  warning: '#FFC266',
  grade1: '#8FB8FF',
  grade2: '#FF9DB5',
  grade3: '#7FDDB0',
  /** Shows against a white and a dark cell. */
  bracketOutline: '#8A8AA8',
  heatmapMin: '#B83E3A',
  heatmapMid: '#4A4284',
  heatmapMax: '#128054',
  heatmapEmpty: '#45454D',
  text: '#FFFFFF',
  secondaryText: 'rgba(255,255,255,0.72)',
  placeholderText: 'rgba(255,255,255,0.6)',
  /** Lighter than `loss`, to reach 4.5:1 on the bare gradient. */
  errorText: '#FFC4BD',
  /** Text on the accent, selected and loss backgrounds. */
  inverseText: '#161638',
} as const;

export const gradeColors = {
  G1: colors.grade1,
  G2: colors.grade2,
  G3: colors.grade3,
  Jpn1: colors.grade1,
  Jpn2: colors.grade2,
  Jpn3: colors.grade3,
} as const;

/** The cap colours of brackets 1 to 8: white, black, red, blue, yellow, green, orange and pink. */
export const bracketColors = [
  '#FFFFFF',
  '#111111',
  '#E5392F',
  '#2F6FE0',
  '#F5D327',
  '#2FA352',
  '#F28C1D',
  '#F592B5',
] as const;

export const gradients = {
  screen: {
    colors: ['#161638', '#1F1B42', '#4B3652', '#834437'],
    locations: [0, 0.28, 0.66, 1],
  },
  signIn: { colors: ['#161638', '#714F60', '#B85B44'], locations: [0.12, 0.66, 1] },
} as const;

export const spacing = { xs: 4, sm: 8, gap: 12, card: 16, screen: 20, lg: 24, xl: 32 } as const;

export const radii = { tile: 14, field: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  field: 56,
  compactField: 48,
  badge: 40,
  tabBar: 60,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.4, tint: 0.14 } as const;

/** The height above the tab bar that a toast covers, with its margins. */
export const TOAST_AREA_HEIGHT = 88;

export const ANIMATION_DURATION_MS = 220;

/** The largest factor by which the system text size enlarges text. */
export const MAX_FONT_SCALE = 1.5;

/** Embedded in the binary with weights 500 to 800. Japanese glyphs use the system font. */
export const FONT_FAMILY = 'Manrope';

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  fontWeight: '500' | '600' | '700' | '800',
) {
  return {
    fontFamily: FONT_FAMILY,
    fontSize,
    lineHeight,
    fontWeight,
    fontVariant: ['tabular-nums'],
  } satisfies TextStyle;
}

export const typography = {
  display: createTextStyle(40, 48, '800'),
  title: createTextStyle(26, 34, '800'),
  largeFigure: createTextStyle(22, 30, '800'),
  subtitle: createTextStyle(20, 28, '700'),
  figure: createTextStyle(18, 24, '800'),
  smallFigure: createTextStyle(15, 22, '800'),
  heading: createTextStyle(16, 22, '700'),
  largeBody: createTextStyle(16, 24, '500'),
  label: createTextStyle(14, 20, '700'),
  control: createTextStyle(14, 18, '600'),
  body: createTextStyle(14, 20, '500'),
  caption: createTextStyle(12, 17, '500'),
  tabLabel: createTextStyle(11, 15, '600'),
};

export type TextVariant = keyof typeof typography;

/** Returns hexColor (`#RRGGBB`) with an alpha channel of opacity (0 to 1). */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function getProfitColor(profitYen: number): string {
  if (profitYen === 0) {
    return colors.text;
  }
  return profitYen > 0 ? colors.profit : colors.loss;
}
