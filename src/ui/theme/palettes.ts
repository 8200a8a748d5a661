export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'info' | 'neutral';

interface ToneColors {
  /** For text and icons, on the page or on `fill`. */
  ink: string;
  fill: string;
  outline: string;
  /** Where a gradient from `fill` ends. */
  clear: string;
}

export interface Palette extends Record<Tone, ToneColors> {
  dark: boolean;
  page: string;
  card: string;
  raised: string;
  field: string;
  tabBar: string;
  rule: string;
  fieldOutline: string;
  text: string;
  secondText: string;
  faintText: string;
  /** Text on a solid accent or error button. */
  onSolid: string;
}

/** A tinted surface is its hue at 12%, outlined at 30%. */
function tone(ink: string, hue = ink): ToneColors {
  return { ink, fill: `${hue}1F`, outline: `${hue}4D`, clear: `${hue}00` };
}

export const DARK: Palette = {
  dark: true,
  page: '#0A0A0B',
  card: '#111113',
  raised: '#1A1A1D',
  field: '#1E1E21',
  tabBar: '#0A0F14',
  rule: '#2A2A2E',
  fieldOutline: '#70707A',
  text: '#FFFFFF',
  secondText: '#A0A0A8',
  faintText: '#8E8E97',
  onSolid: '#0A0A0B',
  accent: tone('#00D1FF'),
  success: tone('#22C55E'),
  warning: tone('#F59E0B'),
  error: tone('#F87171', '#EF4444'),
  info: tone('#60A5FA'),
  neutral: tone('#A0A0A8'),
};

export const LIGHT: Palette = {
  dark: false,
  page: '#F8FAFC',
  card: '#FFFFFF',
  raised: '#F1F5F9',
  field: '#F1F5F9',
  tabBar: '#FFFFFF',
  rule: '#CBD5E1',
  fieldOutline: '#7C8BA1',
  text: '#0F172A',
  secondText: '#475569',
  faintText: '#566479',
  onSolid: '#FFFFFF',
  accent: tone('#0F766E', '#14B8A6'),
  success: tone('#166534', '#16A34A'),
  warning: tone('#92400E', '#F59E0B'),
  error: tone('#B91C1C', '#DC2626'),
  info: tone('#1D4ED8'),
  neutral: tone('#475569'),
};

/** What must look the same in both themes: a QR code, paper, and the camera's picture. */
export const FIXED = {
  black: '#000000',
  white: '#FFFFFF',
  scrim: '#00000099',
  viewfinder: '#161B22',
};
