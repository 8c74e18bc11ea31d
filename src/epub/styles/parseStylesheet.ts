import { compile, DECLARATION, type Element, MEDIA, RULESET } from 'stylis';

import { DOCUMENT_ATTRIBUTE, NAME_PREFIX } from './namespace';
import { type Declaration, sanitiseDeclarations } from './sanitiseDeclarations';

export interface Stylesheet {
  css: string;
  /** The selectors of the rules that set vertical writing. */
  verticalSelectors: string[];
}

const SCREEN_MEDIA_PATTERN = /^@media\s+(?:only\s+)?(?:all|screen)\s*(?:,|$)/i;
const SAFE_SELECTOR_PATTERN = /^[^{}<@;\\/]+$/;
const ROOT_COMPOUND_PATTERN =
  /^(?:(?:html|:root)(?![\w-])([^\s>]*)[\s>]*(?=body|$)|html(?![\w-])|:root)?(?:body(?![\w-]))?/i;

export function parseStylesheet(source: string): Stylesheet {
  const rules: string[] = [];
  const verticalSelectors: string[] = [];
  for (const rule of listScreenRules(compile(source.replace(/^\ufeff|<!--|-->/g, '')))) {
    const selectors = [rule.props]
      .flat()
      .filter((selector) => SAFE_SELECTOR_PATTERN.test(selector));
    const declarations = listDeclarations(rule.children);
    if (declarations.some(isVerticalWriting)) verticalSelectors.push(...selectors);
    const block = sanitiseDeclarations(declarations);
    if (block && selectors.length > 0)
      rules.push(`${selectors.map(convertSelector).join(',')}{${block}}`);
  }
  return { css: rules.join('\n'), verticalSelectors };
}

export function parseStyleAttribute(style: string): Declaration[] {
  return listDeclarations(compile(style));
}

export function isVerticalWriting([property, value]: Declaration): boolean {
  return property.endsWith('writing-mode') && /^(?:vertical-rl|tb-rl)/.test(value.trim());
}

/** Drops every at-rule, but keeps the rules inside one that applies to every screen. */
function listScreenRules(elements: Element[] | string): Element[] {
  if (typeof elements === 'string') return [];
  return elements.flatMap((element) => {
    if (element.type === RULESET) return element;
    return element.type === MEDIA && SCREEN_MEDIA_PATTERN.test(element.value)
      ? listScreenRules(element.children)
      : [];
  });
}

function listDeclarations(elements: Element[] | string): Declaration[] {
  if (typeof elements === 'string') return [];
  return elements
    .filter((element) => element.type === DECLARATION)
    .map((element) => [String(element.props), String(element.children)]);
}

/** Rewrites `selector` for the markup that `renderChapter` produces. */
function convertSelector(selector: string): string {
  return selector
    .replace(/\[epub\|type/g, '[data-epub-type')
    .replace(/\[xml\|lang/g, '[lang')
    .replace(/\[[^\]]*\]|[.#]/g, (token) => (token.length === 1 ? token + NAME_PREFIX : token))
    .replace(
      ROOT_COMPOUND_PATTERN,
      (root, htmlQualifiers = '') => root && `[${DOCUMENT_ATTRIBUTE}]${htmlQualifiers}`,
    );
}
