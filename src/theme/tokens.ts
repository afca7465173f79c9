/** The only colour literals in the app. Tailwind, Paper and Skia all read them from here. */
export const colors = {
  background: '#0a0a0a',
  surface: '#171717',
  border: '#262626',
  raised: '#333333',
  outline: '#525252',
  foreground: '#fafafa',
  secondary: '#a3a3a3',
  primary: '#15803d',
  primaryContainer: '#0c2115',
  level: '#4ade80',
  clockwise: '#fbbf24',
  counterclockwise: '#38bdf8',
  destructive: '#f87171',
  black: '#000000',
  transparent: 'transparent',
  scrim: 'rgba(0, 0, 0, 0.72)',
  badge: 'rgba(10, 10, 10, 0.78)',
  /** Keeps text at 4.5:1 over a white photo. */
  panel: 'rgba(10, 10, 10, 0.86)',
  overlayLine: '#ffffff',
  overlayOutline: 'rgba(0, 0, 0, 0.35)',
} as const;

export const illustrationColors = {
  zenith: '#08140f',
  horizon: '#1f6b47',
  ground: '#0d2a1d',
  sun: '#dcfce7',
} as const;

export const postcardColors = { paper: '#f5f1ea', ink: '#1c1917', caption: '#625d58' } as const;

/** One family per weight, because Android ignores `fontWeight` on a font loaded at run time. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

export const typeScale = {
  display: { fontSize: 56, lineHeight: 64 },
  readout: { fontSize: 40, lineHeight: 48 },
  headline: { fontSize: 26, lineHeight: 32 },
  title: { fontSize: 20, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 24 },
  caption: { fontSize: 13, lineHeight: 18 },
} as const;

export const radii = { card: 16, control: 12, tile: 8 } as const;

export const layout = {
  margin: 16,
  touchTarget: 48,
  /** Keeps a single column readable on a tablet. */
  maxContentWidth: 600,
} as const;

/** In drawing order, with widths in points. The outline keeps the line visible on white sky. */
export const OVERLAY_STROKES = [
  { color: colors.overlayOutline, width: 3.5 },
  { color: colors.overlayLine, width: 2 },
] as const;
