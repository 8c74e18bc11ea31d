import { escapeAttribute } from 'entities/escape';

import { type MarkupElement, splitTokens } from '../markup/nodes';
import { NAME_PREFIX } from '../styles/namespace';
import { parseStyleAttribute } from '../styles/parseStylesheet';
import { sanitiseDeclarations } from '../styles/sanitiseDeclarations';
import { ALLOWED_ATTRIBUTES, type Namespace } from './allowlist';

const LOCAL_URL_PATTERN = /^url\(#([\w.-]+)\)$/;
/** SVG presentation attributes are CSS values, in which an escape can spell `url`. */
const EXTERNAL_VALUE_PATTERN = /url|image|src|\\/i;

export function formatAttribute(name: string, value: string): string {
  return ` ${name}="${escapeAttribute(value)}"`;
}

/** Returns the allowed attributes of `element`, each with a leading space. */
export function renderAttributes(
  { attributes }: Pick<MarkupElement, 'attributes'>,
  namespace: Namespace,
): string {
  let markup = '';
  for (const name in attributes) {
    const value = attributes[name] ?? '';
    if (name === 'id' || name === 'class') {
      markup += formatAttribute(
        name,
        splitTokens(value)
          .map((token) => NAME_PREFIX + token)
          .join(' '),
      );
    } else if (name === 'style') {
      markup += renderStyle(value, namespace);
    } else if (name === 'epub:type') {
      markup += formatAttribute('data-epub-type', value);
    } else if (name === 'xml:lang' && attributes.lang === undefined) {
      markup += formatAttribute('lang', value);
    } else {
      markup += renderPlainAttribute(name, value, namespace);
    }
  }
  return markup;
}

function renderStyle(style: string, namespace: Namespace): string {
  const declarations = parseStyleAttribute(style);
  if (namespace === 'svg') {
    // A drawing keeps its paint, which has an equivalent attribute for each property.
    return declarations
      .map(([name, value]) => renderPlainAttribute(name, value, namespace))
      .join('');
  }
  const block = sanitiseDeclarations(declarations);
  return block && formatAttribute('style', block);
}

function renderPlainAttribute(name: string, value: string, namespace: Namespace): string {
  if (!ALLOWED_ATTRIBUTES[namespace].has(name)) return '';
  if (namespace !== 'svg' || !EXTERNAL_VALUE_PATTERN.test(value))
    return formatAttribute(name, value);
  const id = LOCAL_URL_PATTERN.exec(value)?.[1];
  return id ? formatAttribute(name, `url(#${NAME_PREFIX}${id})`) : '';
}
