export const LIGHT_COLORS = {
  background: '#FBFAF7',
  surface: '#FFFFFF',
  /** The selected segment of a control. */
  raisedSurface: '#FFFFFF',
  imageBackground: '#F0EDE6',
  controlBackground: '#F0EDE6',
  textPrimary: '#1B1A18',
  textSecondary: '#69655D',
  /** Text and icons on `textPrimary`, `accent` or `error`. */
  textInverse: '#FBFAF7',
  border: '#E4E0D7',
  accent: '#245542',
  accentBackground: '#E4EDE6',
  error: '#B3261E',
  errorBackground: '#F9E7E4',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ThemeColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: '#131312',
  surface: '#1E1D1B',
  raisedSurface: '#403E3A',
  imageBackground: '#3A3835',
  controlBackground: '#262523',
  textPrimary: '#F4F1EA',
  textSecondary: '#ADA89E',
  textInverse: '#131312',
  border: '#33312D',
  accent: '#93CDB0',
  accentBackground: '#1E2E27',
  error: '#F2A59D',
  errorBackground: '#38211F',
};

// One family for each weight and no `fontWeight`: Android before 10 loads one face per family.
export const FONT_FAMILIES = {
  serif: 'Fraunces_500Medium',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.serif, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 24, lineHeight: 31, letterSpacing: -0.2 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
  bodyMedium: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  smallMedium: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12.5, lineHeight: 17 },
  captionMedium: { fontFamily: FONT_FAMILIES.medium, fontSize: 12.5, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SCREEN_MARGIN = 20;
export const GRID_GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const RADII = {
  thumbnail: 12,
  field: 16,
  image: 18,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

/** `boxShadow` values, the same in both themes. */
export const SHADOWS = {
  segment: '0 1px 3px rgba(0, 0, 0, 0.12)',
  bottomPanel: '0 -6px 20px rgba(0, 0, 0, 0.08)',
  draggedRow: '0 4px 16px rgba(0, 0, 0, 0.18)',
  toast: '0 6px 20px rgba(0, 0, 0, 0.2)',
  unlockToast: '0 8px 28px rgba(0, 0, 0, 0.18)',
  sharePreview: '0 2px 14px rgba(0, 0, 0, 0.14)',
  photoArtwork: '0 8px 20px rgba(0, 0, 0, 0.12)',
  tableArtwork: '0 4px 14px rgba(0, 0, 0, 0.1)',
  tutorialCard: '0 8px 24px rgba(0, 0, 0, 0.1)',
} as const;
