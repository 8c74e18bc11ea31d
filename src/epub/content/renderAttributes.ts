import { escapeAttribute } from 'entities/escape';

import { formatReference, resolveReference } from '../archive/paths';
import { getChildElements, isElement, type MarkupElement, splitTokens } from '../markup/nodes';
import type { StoredDocument } from '../storedBook';
import { DOCUMENT_ATTRIBUTE, FIXED_PAGE_ELEMENT, NAME_PREFIX } from '../styles/namespace';
import { parseDeclarations } from '../styles/parseRules';
import { sanitiseDeclarations } from '../styles/sanitiseDeclarations';
import { sanitiseFixedDeclarations } from '../styles/sanitiseFixedDeclarations';
import { ALLOWED_ATTRIBUTES, type Namespace } from './allowlist';

const SIZE_PATTERN = /^[\d.]+(?:px|pt|%)?$/;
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
  document: StoredDocument,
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
      markup += document.fixedLayout
        ? renderFixedStyle(value, document.path)
        : renderStyle(value, namespace);
    } else if (document.fixedLayout && (name === 'width' || name === 'height')) {
      if (SIZE_PATTERN.test(value)) markup += formatAttribute(name, value);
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
  const declarations = parseDeclarations(style);
  if (namespace === 'svg') {
    // A drawing keeps its paint, which has an equivalent attribute for each property.
    return declarations
      .map(([name, value]) => renderPlainAttribute(name, value, namespace))
      .join('');
  }
  const block = sanitiseDeclarations(declarations);
  return block && formatAttribute('style', block);
}

function renderFixedStyle(style: string, documentPath: string): string {
  const block = sanitiseFixedDeclarations(parseDeclarations(style), documentPath);
  return block && formatAttribute('style', block);
}

function renderPlainAttribute(name: string, value: string, namespace: Namespace): string {
  if (!ALLOWED_ATTRIBUTES[namespace].has(name)) return '';
  if (namespace !== 'svg' || !EXTERNAL_VALUE_PATTERN.test(value))
    return formatAttribute(name, value);
  const id = LOCAL_URL_PATTERN.exec(value)?.[1];
  return id ? formatAttribute(name, `url(#${NAME_PREFIX}${id})`) : '';
}

/** The attributes of a spine item's `html` and `body`, which one element stands for. */
export function getDocumentAttributes(root: MarkupElement): Record<string, string> {
  const bodyAttributes = getChildElements(root, 'body')[0]?.attributes;
  const className = `${root.attributes.class ?? ''} ${bodyAttributes?.class ?? ''}`;
  return { ...root.attributes, ...bodyAttributes, class: className };
}

/** Returns the markup before and after the content of a spine item. */
export function renderDocumentTags(
  root: MarkupElement,
  document: StoredDocument,
): [startTags: string, endTags: string] {
  const { hidden, ...attributes } = getDocumentAttributes(root);
  const bodyAttributes = DOCUMENT_ATTRIBUTE + renderAttributes({ attributes }, 'html', document);
  if (!document.fixedLayout) return [`<div ${bodyAttributes}>`, '</div>'];

  const { width, height } = document.fixedLayout.viewport;
  const viewportAttributes =
    formatAttribute('data-stylesheets', document.stylesheetIndexes.join(' ')) +
    formatAttribute('style', `width:${width}px;height:${height}px`);
  return [
    `<${FIXED_PAGE_ELEMENT}><fixed-viewport${viewportAttributes}><fixed-body ${bodyAttributes}>`,
    `</fixed-body></fixed-viewport></${FIXED_PAGE_ELEMENT}>`,
  ];
}

export function renderLink(href: string, isReference: boolean, documentPath: string): string {
  const reference = resolveReference(href, documentPath);
  const target = reference ? formatReference(reference) : href.trim();
  return formatAttribute('data-href', target) + (isReference ? ' data-noteref' : '');
}

/** Continues the numbering of a list that starts in an earlier chapter. */
export function renderListStart(list: MarkupElement): string {
  const skippedCount = (list.children.find(isElement)?.step ?? 2) / 2 - 1;
  const start = (Number(list.attributes.start) || 1) + skippedCount;
  return skippedCount > 0 ? formatAttribute('start', String(start)) : '';
}
