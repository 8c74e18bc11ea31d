import type { Appearance } from '@contracts/user';

import type { HostMessageOf, Rect } from '../messages';
import { getFontFamily } from './fonts';

export type PageSize = Pick<Rect, 'width' | 'height'>;

const SIDE_MARGIN = 28;
const SIDE_MARGIN_RATIO = 0.072;
const MAX_MEASURE_EM = 34;
/** Narrower than the average character of any bundled font. */
const MIN_CHARACTER_WIDTH_EM = 0.4;

function formatCustomProperties(properties: Record<string, string>): string {
  return Object.entries(properties)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');
}

export function applyColors({ appearance, colors }: HostMessageOf<'setAppearance'>): void {
  document.documentElement.dataset.theme = appearance.theme;
  document.documentElement.style.cssText = formatCustomProperties({
    background: colors.background,
    text: colors.text,
    'secondary-text': colors.secondaryText,
    accent: colors.accent,
    ...colors.highlights,
  });
}

/** Uses whole pixels: engines round fractional column widths, and the error adds up page by page. */
function computeSideMargin(width: number, fontSize: number): number {
  const phoneMargin = Math.min(SIDE_MARGIN, width * SIDE_MARGIN_RATIO);
  return Math.round(Math.max(phoneMargin, (width - MAX_MEASURE_EM * fontSize) / 2));
}

/** Returns the inline style that gives a chapter its size and font. */
export function formatLayoutStyle(
  { width, height }: PageSize,
  { font, fontSize, lineHeight }: Appearance,
): string {
  return formatCustomProperties({
    'page-width': `${width}px`,
    'page-height': `${height}px`,
    'side-margin': `${computeSideMargin(width, fontSize)}px`,
    'font-family': getFontFamily(font),
    'font-size': `${fontSize}px`,
    'line-height': String(lineHeight),
  });
}

/** Returns a character count that exceeds what one page of prose holds. */
export function estimateMaxPageLength(
  { width, height }: PageSize,
  { fontSize, lineHeight }: Appearance,
): number {
  const lineCount = height / (fontSize * lineHeight);
  const lineWidth = width - 2 * computeSideMargin(width, fontSize);
  return (lineCount * lineWidth) / (fontSize * MIN_CHARACTER_WIDTH_EM);
}
