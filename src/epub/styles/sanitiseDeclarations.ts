import { createNameSet } from '../markup/elementNames';
import type { Declaration } from './parseRules';

const KEPT_PROPERTIES = createNameSet(`
  border-collapse border-spacing break-inside caption-side clear direction empty-cells float
  font-style font-variant font-variant-caps font-variant-numeric font-weight hyphens
  initial-letter letter-spacing list-style list-style-position list-style-type page-break-inside
  ruby-align ruby-position text-align text-align-last text-combine-upright text-decoration-line
  text-emphasis-position text-emphasis-style text-orientation text-transform unicode-bidi
  vertical-align word-spacing
`);
const SPACING_PROPERTY_PATTERN = /^(?:margin|padding)(?:-[a-z-]+)?$|^text-indent$/;
const BORDER_PROPERTY_PATTERN = /^border(?:-(?:top|right|bottom|left))?(?:-(?:style|width))?$/;
const BORDER_TOKEN_PATTERN = /^(?:[\d.]+[a-z]*|thin|medium|thick|none|solid|dashed|dotted|double)$/;
/** Admits no parentheses, quotes or escapes, and so no `url()` or other function. */
const PLAIN_VALUE_PATTERN = /^[\w\s.%+-]+$/;
const RELATIVE_LENGTH_PATTERN = /^[\d.]+(?:em|ex|%)$/;
const LENGTH_PATTERN = /(-?[\d.]+)(r?em|px|pt|in|cm|mm|v[wh]|%)/g;

const FONT_SIZES_BY_KEYWORD = new Map([
  ['xx-small', '0.7em'],
  ['x-small', '0.75em'],
  ['small', '0.85em'],
  ['smaller', '0.85em'],
  ['large', '1.15em'],
  ['larger', '1.15em'],
  ['x-large', '1.4em'],
  ['xx-large', '1.8em'],
]);
const EMS_PER_UNIT: Record<string, number> = {
  em: 1,
  rem: 1,
  px: 1 / 16,
  pt: 1 / 12,
  in: 6,
  cm: 2.4,
  mm: 0.24,
};
/** Spacing designed for a wide page is limited to what leaves room for text on a phone. */
const MAX_SPACING_EM = 4;
const MAX_SPACING_PERCENT = 25;
const MAX_WIDTH_EM = 12;
/** Anything narrower is an ornament or a table's number column. */
const MIN_COLUMN_PERCENT = 25;
const MIN_COLUMN_EM = 14;
const MAX_VALUE_LENGTH = 100;

/** Keeps the declarations that shape text, and drops those that the reader's appearance decides. */
export function sanitiseDeclarations(declarations: Declaration[]): string {
  const normalised = declarations.map(normaliseDeclaration);
  // A drop cap needs its own line height to sit level with the first line.
  const isFloated = normalised.some(
    ([property, value]) => property === 'float' && value !== 'none',
  );
  return normalised
    .filter(([, value]) => value.length <= MAX_VALUE_LENGTH)
    .filter(([property]) => property !== 'line-height' || isFloated)
    .map(([property, value]) => sanitiseDeclaration(property, value))
    .filter(Boolean)
    .join(';');
}

export function normaliseDeclaration([property, value]: Declaration): Declaration {
  return [
    property.toLowerCase().replace(/^-(?:epub|webkit)-/, ''),
    value
      .toLowerCase()
      .replace(/!\s*important/, '')
      .trim(),
  ];
}

function sanitiseDeclaration(property: string, value: string): string | null {
  if (BORDER_PROPERTY_PATTERN.test(property)) {
    const tokens = value
      .replace(/\(.*\)/, '')
      .split(/\s+/)
      .filter((token) => BORDER_TOKEN_PATTERN.test(token));
    return tokens.length > 0 ? `${property}:${tokens.join(' ')}` : null;
  }
  if (!PLAIN_VALUE_PATTERN.test(value)) return null;
  if (KEPT_PROPERTIES.has(property)) return `${property}:${value}`;
  if (SPACING_PROPERTY_PATTERN.test(property)) return `${property}:${limitSpacing(value)}`;

  switch (property) {
    case 'display':
      return /^(?:none|block|inline(?:-block)?|list-item|table(?:-[a-z-]+)?)$/.test(value)
        ? `display:${value}`
        : null;
    case 'font-size': {
      const size = FONT_SIZES_BY_KEYWORD.get(value) ?? value.replace('rem', 'em');
      return RELATIVE_LENGTH_PATTERN.test(size) ? `font-size:${size}` : null;
    }
    case 'line-height':
      return /^[\d.]+(?:em|%)?$/.test(value) ? `line-height:${value}` : null;
    case 'width':
    case 'max-width':
      if (value.endsWith('%')) return `${property}:${widenColumn(value)}`;
      return isSmallLength(value) ? `${property}:${value}` : null;
    case 'height':
      return isSmallLength(value) ? `height:${value}` : null;
    case 'white-space':
      return value === 'nowrap' ? null : `white-space:${value === 'pre' ? 'pre-wrap' : value}`;
    case 'text-decoration':
      return `text-decoration-line:${/underline|overline|line-through/.exec(value)?.[0] ?? 'none'}`;
    case 'text-combine':
      return value === 'horizontal' ? 'text-combine-upright:all' : null;
    default:
      return null;
  }
}

function isSmallLength(value: string): boolean {
  return /^[\d.]+e[mx]$/.test(value) && parseFloat(value) <= MAX_WIDTH_EM;
}

/** A third of a printed page holds a line of verse; a third of a phone holds one word. */
function widenColumn(percentage: string): string {
  return parseFloat(percentage) < MIN_COLUMN_PERCENT
    ? percentage
    : `max(${percentage},min(${MIN_COLUMN_EM}em,100%))`;
}

function limitSpacing(value: string): string {
  return value.replace(LENGTH_PATTERN, (_, amount: string, unit: string) => {
    const emsPerUnit = EMS_PER_UNIT[unit];
    const limit = emsPerUnit ? MAX_SPACING_EM : MAX_SPACING_PERCENT;
    const size = Number(amount) * (emsPerUnit ?? 1);
    // A large negative length hides content off the page, which would leave a gap in the text.
    const limitedSize = size < -2 * limit ? 0 : Math.max(-limit, Math.min(size, limit));
    return `${Number(limitedSize.toFixed(3))}${emsPerUnit ? 'em' : '%'}`;
  });
}
