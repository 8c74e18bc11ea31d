import type { Appearance } from '@contracts/user';

import type { HostMessageOf, Rect } from '../messages';
import { getFontFamily } from './fonts';

function setRootProperties(properties: Record<string, string>): void {
  for (const [name, value] of Object.entries(properties)) {
    document.documentElement.style.setProperty(`--${name}`, value);
  }
}

export function applyAppearance({ appearance, colors }: HostMessageOf<'setAppearance'>): void {
  document.documentElement.dataset.theme = appearance.theme;
  setRootProperties({
    'font-family': getFontFamily(appearance.font),
    'font-size': `${appearance.fontSize}px`,
    'line-height': String(appearance.lineHeight),
    background: colors.background,
    text: colors.text,
    'secondary-text': colors.secondaryText,
    accent: colors.accent,
    ...colors.highlights,
  });
}

export type PageSize = Pick<Rect, 'width' | 'height'>;

const SIDE_MARGIN = 28;
const SIDE_MARGIN_RATIO = 0.072;
const MAX_MEASURE_EM = 34;

/** Uses whole pixels: engines round fractional column widths, and the error adds up page by page. */
export function applyPageSize({ width, height }: PageSize, fontSize: number): void {
  const phoneMargin = Math.min(SIDE_MARGIN, width * SIDE_MARGIN_RATIO);
  const sideMargin = Math.max(phoneMargin, (width - MAX_MEASURE_EM * fontSize) / 2);
  setRootProperties({
    'page-width': `${width}px`,
    'page-height': `${height}px`,
    'side-margin': `${Math.round(sideMargin)}px`,
  });
}

/** Narrower than the average character of any bundled font. */
const MIN_CHARACTER_WIDTH_EM = 0.35;

/** Returns a character count that exceeds what one page holds. */
export function estimateMaxPageLength(
  { width, height }: PageSize,
  { fontSize, lineHeight }: Appearance,
): number {
  const lineCount = height / (fontSize * lineHeight);
  return (lineCount * width) / (fontSize * MIN_CHARACTER_WIDTH_EM);
}
