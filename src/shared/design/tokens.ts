import type { TextStyle, ViewStyle } from 'react-native';

const fixedColors = {
  gold: '#F2B53C',
  silver: '#C3C8D0',
  bronze: '#D9A070',
  onMedal: '#261A14',
  onAvatar: '#FFFFFF',
  onPhoto: '#FFFFFF',
  onPhotoMuted: '#FFFFFF99',
  photoOverlay: '#0000008C',
  photoBackground: '#000000',
  switchThumb: '#FFFFFF',
  transparent: 'transparent',
};

const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  surface: '#F8F2EB',
  border: '#EBE1D6',
  outline: '#CFC3B7',
  segmentThumb: '#FFFFFF',
  textPrimary: '#261A14',
  textSecondary: '#6E5F55',
  primary: '#BD3F17',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFEEE4',
  success: '#2A7447',
  error: '#B42318',
  onError: '#FFFFFF',
  errorContainer: '#FDECEA',
  scrim: '#140C0899',
  shadow: '#261A141F',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...fixedColors,
  background: '#17120F',
  surface: '#261E19',
  border: '#3A2F27',
  outline: '#5C4E44',
  segmentThumb: '#54463C',
  textPrimary: '#FBF4EC',
  textSecondary: '#B5A69A',
  primary: '#FF8A57',
  onPrimary: '#2A1206',
  primaryContainer: '#3A2115',
  success: '#6CC58C',
  error: '#FF8A80',
  onError: '#2D0A07',
  errorContainer: '#3D1B18',
  scrim: '#000000B3',
  shadow: '#00000066',
};

export type Theme = { scheme: 'light' | 'dark'; colors: Record<ColorName, string> };

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

export const avatarColors = [
  '#BD3F17',
  '#26766F',
  '#8A5433',
  '#6F58A8',
  '#3468AD',
  '#B8324E',
  '#2F7A49',
] as const;

/** Fixed by Apple's and Google's sign-in button guidelines. */
export const brandColors = {
  apple: {
    light: { background: '#000000', border: '#000000', text: '#FFFFFF' },
    dark: { background: '#FFFFFF', border: '#FFFFFF', text: '#000000' },
  },
  google: {
    light: { background: '#FFFFFF', border: '#747775', text: '#1F1F1F' },
    dark: { background: '#131314', border: '#8E918F', text: '#E3E3E3' },
  },
} as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  screen: 20,
} as const;

export const radius = { sm: 12, md: 14, lg: 16, xl: 28, full: 999 } as const;

/** Spread into a style: a radius together with the continuous curve. */
export const corners = {
  sm: { borderRadius: radius.sm, borderCurve: 'continuous' },
  md: { borderRadius: radius.md, borderCurve: 'continuous' },
  lg: { borderRadius: radius.lg, borderCurve: 'continuous' },
  xl: { borderRadius: radius.xl, borderCurve: 'continuous' },
  full: { borderRadius: radius.full },
} as const satisfies Record<keyof typeof radius, ViewStyle>;

export const sizes = { touchTarget: 44, control: 48 } as const;

export const fontFamilies = {
  display: 'BagelFatOne-Regular',
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
} as const;

const { display, regular, semibold } = fontFamilies;

export const typography = {
  hero: { fontFamily: display, fontSize: 44, lineHeight: 56 },
  display: { fontFamily: display, fontSize: 30, lineHeight: 38 },
  wordmark: { fontFamily: display, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: display, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: regular, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const springConfig = { damping: 30, stiffness: 380, mass: 0.8 } as const;
