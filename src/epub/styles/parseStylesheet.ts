import { DOCUMENT_ATTRIBUTE, FIXED_PAGE_ELEMENT, NAME_PREFIX } from './namespace';
import { type Declaration, parseRules } from './parseRules';
import { sanitiseDeclarations } from './sanitiseDeclarations';
import { sanitiseFixedDeclarations } from './sanitiseFixedDeclarations';

export interface Stylesheet {
  css: string;
  /** The selectors of the rules that set vertical writing. */
  verticalSelectors: string[];
}

const MAX_SOURCE_LENGTH = 512 * 1024;
const SAFE_SELECTOR_PATTERN = /^[^{}<@;\\/]{1,5000}$/;
const ROOT_COMPOUND_PATTERN =
  /^(?:(?:html|:root)(?![\w-])([^\s>]*)[\s>]*(?=body|$)|html(?![\w-])|:root)?(?:body(?![\w-]))?/i;
/** Matches the empty string before a selector's pseudo-element, or at its end. */
const SUBJECT_END_PATTERN = /(?=::|:(?:before|after|first-l)|$)/i;
const OUTSIDE_FIXED_PAGES = `:where(:not(${FIXED_PAGE_ELEMENT},${FIXED_PAGE_ELEMENT} *))`;

/** `excludesFixedPages` is for a book whose chapters can hold both kinds of spine item. */
export function parseStylesheet(source: string, { excludesFixedPages = false } = {}): Stylesheet {
  const rules: string[] = [];
  const verticalSelectors: string[] = [];
  for (const { selectors, declarations } of parseSafeRules(source)) {
    if (declarations.some(isVerticalWriting)) verticalSelectors.push(...selectors);
    const block = sanitiseDeclarations(declarations);
    if (!block) continue;
    const convertedSelectors = selectors
      .map(convertSelector)
      .map((selector) =>
        excludesFixedPages ? selector.replace(SUBJECT_END_PATTERN, OUTSIDE_FIXED_PAGES) : selector,
      );
    rules.push(`${convertedSelectors.join(',')}{${block}}`);
  }
  return { css: rules.join('\n'), verticalSelectors };
}

/** The pages of a chapter reuse ids and classes, so the rules match only the pages that link them. */
export function parseFixedStylesheet(source: string, index: number, path: string): Stylesheet {
  const scopeSelector = (selector: string) =>
    `[data-stylesheets~="${index}"] ${convertSelector(selector)}`;
  const rules = parseSafeRules(source).flatMap(({ selectors, declarations }) => {
    const block = sanitiseFixedDeclarations(declarations, path);
    return block ? `${selectors.map(scopeSelector).join(',')}{${block}}` : [];
  });
  return { css: rules.join('\n'), verticalSelectors: [] };
}

function parseSafeRules(source: string) {
  return parseRules(source.slice(0, MAX_SOURCE_LENGTH))
    .filter(({ selectorList }) => SAFE_SELECTOR_PATTERN.test(selectorList))
    .map(({ selectorList, declarations }) => ({
      selectors: selectorList.split(',').map((selector) => selector.trim()),
      declarations,
    }));
}

export function isVerticalWriting([property, value]: Declaration): boolean {
  return property.endsWith('writing-mode') && /^(?:vertical-rl|tb-rl)/.test(value.trim());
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
