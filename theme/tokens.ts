import { Platform, type TextStyle } from 'react-native';

const dark = {
  isDark: true,
  background: '#080808',
  /** Sheets and the sidebar. */
  raised: '#111112',
  card: '#1C1C1E',
  inset: '#2C2C2E',
  border: '#38383A',
  text: '#FFFFFF',
  muted: '#AEAEB2',
  lime: '#D4FF44',
  onLime: '#0A0A0A',
  /** Lime where it must be readable as text. */
  accent: '#D4FF44',
  /** The fill of what is selected. */
  chosen: '#D4FF4420',
  danger: '#FF6961',
  success: '#34C759',
  warning: '#F59E0B',
  /** Text on a danger, success or warning fill. */
  onSignal: '#0A0A0A',
  backdrop: 'rgba(0,0,0,0.6)',
};

export type Palette = typeof dark;
export type Tone = 'text' | 'muted' | 'accent' | 'danger' | 'success' | 'warning' | 'onLime' | 'onSignal';

const daylight: Palette = {
  ...dark,
  isDark: false,
  background: '#F4F5F0',
  raised: '#FAFAF7',
  card: '#FFFFFF',
  inset: '#E9EBE3',
  border: '#D3D6CB',
  text: '#0A0A0A',
  muted: '#55565A',
  accent: '#3F5C00',
  chosen: '#D4FF4473',
  danger: '#C0271D',
  success: '#17722F',
  warning: '#8A5300',
  onSignal: '#FFFFFF',
};

export const palettes = { dark, daylight };

/** A six-digit hex colour at some opacity. */
export const tint = (colour: string, opacity: number): string =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const corner = { s: 12, input: 14, m: 16, l: 20, sheet: 22, pill: 999 };
export const size = { target: 44, button: 50, input: 56, form: 560, page: 760, sidebar: 220, desktop: 1024 };

export const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, system-ui, sans-serif',
});

export const typeScale = {
  display: { fontSize: 32, fontWeight: '800', letterSpacing: -0.8 },
  title: { fontSize: 24, fontWeight: '800', letterSpacing: -0.5 },
  section: { fontSize: 16, fontWeight: '600' },
  strong: { fontSize: 15, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  secondary: { fontSize: 14, lineHeight: 19 },
  chip: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  label: { fontSize: 11, fontWeight: '700', letterSpacing: 1, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
