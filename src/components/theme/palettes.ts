const dark = {
  background: '#09090b',
  surface: '#18181b',
  raised: '#27272a',
  border: '#27272a',
  track: '#3f3f46',
  foreground: '#fafafa',
  secondary: '#a1a1aa',
  /** The colour of book text in the Reader. */
  'page-text': '#d4d4d8',
  accent: '#10b981',
  'on-accent': '#052e22',
  'accent-text': '#34d399',
  'accent-surface': '#0a2b21',
  ai: '#a5b4fc',
  'ai-surface': '#1e1b4b',
  streak: '#fb923c',
  danger: '#f87171',
};

export type ColorName = keyof typeof dark;
export type Palette = Record<ColorName, string>;

const light: Palette = {
  ...dark,
  background: '#ffffff',
  surface: '#f7f7f8',
  raised: '#ececee',
  border: '#e4e4e7',
  track: '#d4d4d8',
  foreground: '#18181b',
  secondary: '#5f5f68',
  'page-text': '#18181b',
  'accent-text': '#046c4e',
  'accent-surface': '#d9f7ea',
  ai: '#4338ca',
  'ai-surface': '#e8ebff',
  streak: '#b4400b',
  danger: '#b91c1c',
};

const sepia: Palette = {
  ...light,
  background: '#f4ecd8',
  surface: '#faf4e4',
  raised: '#ebe0c6',
  border: '#e0d3b5',
  track: '#d3c4a1',
  foreground: '#43362a',
  secondary: '#6b5a46',
  'page-text': '#43362a',
  'accent-surface': '#dde8cb',
  'ai-surface': '#e7e1e8',
};

/** The app is dark; the Reader and its sheets use the palette of the reader theme. */
export const PALETTES = { dark, light, sepia };
export type ThemeName = keyof typeof PALETTES;

export const HIGHLIGHT_COLORS = {
  yellow: '#facc15',
  green: '#4ade80',
  blue: '#60a5fa',
  pink: '#f472b6',
};

/** Appends an alpha channel to a six-digit hexadecimal `color`. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
