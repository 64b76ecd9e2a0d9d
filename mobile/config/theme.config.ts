export const LIGHT_COLORS = {
  header: '#0F4C5C',
  onHeader: '#FFFFFF',
  primary: '#0F4C5C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFEBEE',
  forSale: '#B3261E',
  onForSale: '#FFFFFF',
  error: '#B3261E',
  errorContainer: '#FBE9E7',
  warning: '#E39B2D',
  onWarning: '#15181B',
  success: '#1B6239',
  successContainer: '#DFF1E5',
  text: '#15181B',
  textSecondary: '#56626A',
  background: '#F3F5F6',
  surface: '#FFFFFF',
  surfaceMuted: '#E7ECEE',
  drawingBackdrop: '#E7ECEE',
  border: '#D8DEE1',
  outline: '#7C8890',
  overlay: 'rgba(21, 24, 27, 0.82)',
  onOverlay: '#FFFFFF',
}

export type Colors = typeof LIGHT_COLORS
export type ColorName = keyof Colors

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  header: '#0C3944',
  primary: '#7CC7D8',
  onPrimary: '#06262E',
  primaryContainer: '#173B45',
  error: '#FFB4AB',
  errorContainer: '#4A1B17',
  success: '#8FD6A8',
  successContainer: '#173824',
  text: '#EDF1F2',
  textSecondary: '#A9B6BC',
  background: '#0E1417',
  surface: '#182126',
  surfaceMuted: '#2C3A41',
  // Light enough to show a black car and its tyres.
  drawingBackdrop: '#5B6A72',
  border: '#2C3A41',
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 }
export const BORDER_RADIUS = 10
export const MIN_TARGET_SIZE = 44
export const CONTROL_HEIGHT = 52
export const TAB_BAR_HEIGHT = 56
/** Above this font scale, columns stack, and text that covers other content stops growing. */
export const LARGE_FONT_SCALE = 1.3
export const PHOTO_ASPECT_RATIO = 3 / 2

export const TEXT_VARIANTS = {
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19 },
} as const
