import { resolveReference } from '../archive/paths';
import { createNameSet } from '../markup/elementNames';
import { BACKGROUND_IMAGE_PROPERTY } from './namespace';
import type { Declaration } from './parseRules';
import { normaliseDeclaration } from './sanitiseDeclarations';

/** Each name also admits its longhands: `margin` admits `margin-top`. */
const KEPT_PROPERTY_GROUPS = createNameSet(`
  align background border bottom box clear color column columns direction display fill flex float
  font gap height hyphens inset justify left letter line list margin max min object opacity overflow
  padding right stroke text top transform vertical visibility white width word writing z
`);
const FUNCTION_CALL_PATTERN =
  /(?<![\w-])(?:(?:rgb|hsl)a?|calc|(?:translate|scale|rotate|skew|matrix)(?:[xyz]|3d)?|(?:linear|radial)-gradient)\([\w\s.,%#/+-]*\)/g;
/** Admits no parentheses, quotes or escapes. */
const PLAIN_VALUE_PATTERN = /^[\w\s.,%#/+-]+$/;
const URL_PATTERN = /url\(\s*["']?([^"'()]+)["']?\s*\)/i;
const MAX_VALUE_LENGTH = 300;
const PIXELS_PER_REM = 16;

/**
 * Keeps the declarations that position, size and paint the content of a fixed-layout page.
 * `basePath` is the archive path against which a background image's URL resolves.
 */
export function sanitiseFixedDeclarations(declarations: Declaration[], basePath: string): string {
  return declarations
    .filter(([, value]) => value.length <= MAX_VALUE_LENGTH)
    .flatMap(([property, value]) =>
      /^background(?:-image)?$/i.test(property)
        ? [
            sanitiseDeclaration([property, value.replace(URL_PATTERN, 'none')]),
            formatBackgroundImage(value, basePath),
          ]
        : sanitiseDeclaration([property, value]),
    )
    .filter(Boolean)
    .join(';');
}

function sanitiseDeclaration(declaration: Declaration): string | null {
  const [property, quotedValue] = normaliseDeclaration(declaration);
  // Font family names are valid without their quotes.
  const value = quotedValue.replace(/["']/g, '');
  if (property === 'position') {
    if (value === 'absolute' || value === 'fixed') return 'position:absolute';
    return value === 'relative' || value === 'static' ? `position:${value}` : null;
  }
  const group = /^([a-z]+)[a-z-]*$/.exec(property)?.[1] ?? '';
  return KEPT_PROPERTY_GROUPS.has(group) && isSafeValue(value)
    ? `${property}:${convertUnits(value)}`
    : null;
}

/** Removes the allowed function calls from the innermost outwards, and tests what remains. */
function isSafeValue(value: string): boolean {
  const remainder = value.replace(FUNCTION_CALL_PATTERN, ' ');
  return remainder === value ? PLAIN_VALUE_PATTERN.test(value) : isSafeValue(remainder);
}

/** `rem` would follow the WebView's default size, and `vw` the screen instead of the viewport. */
function convertUnits(value: string): string {
  return value
    .replace(/([\d.]+)rem\b/g, (_, amount: string) => `${Number(amount) * PIXELS_PER_REM}px`)
    .replace(/(\d)v(w|h|min|max)\b/g, '$1cq$2');
}

function formatBackgroundImage(value: string, basePath: string): string {
  const url = URL_PATTERN.exec(value)?.[1];
  const path = url && resolveReference(url.trim(), basePath)?.path;
  return `${BACKGROUND_IMAGE_PROPERTY}:${path ? `"${encodeURIComponent(path)}"` : 'initial'}`;
}
