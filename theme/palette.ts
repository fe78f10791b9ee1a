export const palette = {
  background: '#0e1117',
  card: '#141920',
  raised: '#1a2030',
  floating: '#232a3b',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(0, 0, 0, 0.65)',

  accent: '#f97316',
  accentLight: '#fdab52',
  /** White on `accent` has a contrast of only 2.8:1. */
  onAccent: '#1a0c02',

  textPrimary: '#f7f8fa',
  textSecondary: '#aab1bd',
  textMuted: '#8a93a3',

  success: '#34d399',
  danger: '#f87171',
  warning: '#facc15',
  info: '#60a5fa',
  purple: '#c084fc',
  neutral: '#aab1bd',
} as const;

export type PaletteColor = keyof typeof palette;

/** The colours that tint chips, icon tiles, banners and card borders. */
export type Tone = 'accent' | 'success' | 'danger' | 'warning' | 'info' | 'purple' | 'neutral';

/** Colour stops, ordered from light to saturated. */
export const gradients = {
  accent: [palette.accentLight, palette.accent],
  success: ['#6ee7b7', '#10b981'],
  danger: ['#fca5a5', '#ef4444'],
  neutral: [palette.floating, palette.raised],
} as const;

const TONE_FILL_OPACITY = 0.14;
const TONE_BORDER_OPACITY = 0.35;

/** Returns the colour of `tone` as `#rrggbbaa`, for an `opacity` from 0 to 1. */
export function getToneColor(tone: Tone, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${palette[tone]}${alpha.toString(16).padStart(2, '0')}`;
}

export function getToneFill(tone: Tone): string {
  return getToneColor(tone, TONE_FILL_OPACITY);
}

export function getToneBorder(tone: Tone): string {
  return getToneColor(tone, TONE_BORDER_OPACITY);
}
