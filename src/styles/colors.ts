const FIXED_COLORS = {
  accent: '#F7C645',
  black: '#000000',
  white: '#FFFFFF',
  scrim: '#000000B8',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  surface: '#FFFFFF',
  canvas: '#F5F6F7',
  inset: '#EBEDF0',
  line: '#DFE2E6',
  ink: '#000000',
  muted: '#56637A',
  attention: '#846000',
  'attention-tint': '#FDF3D8',
  danger: '#BE1818',
  'danger-tint': '#F9DEDE',
  success: '#006A31',
  'success-tint': '#E3F6EC',
  info: '#0061A7',
  'info-tint': '#E7F0F9',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Palette = {
  ...FIXED_COLORS,
  surface: '#0D0D0D',
  canvas: '#161616',
  inset: '#1F2329',
  line: '#2B3036',
  ink: '#FFFFFF',
  muted: '#98A1B0',
  attention: '#F9D16C',
  'attention-tint': '#3F2F03',
  danger: '#EE9D9D',
  'danger-tint': '#370A0A',
  success: '#7CC9A0',
  'success-tint': '#0E2713',
  info: '#91C2E4',
  'info-tint': '#102C3F',
};

export const COLORS: Record<ColorScheme, Palette> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
