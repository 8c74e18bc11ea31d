import { DOCUMENT_ATTRIBUTE, NAME_PREFIX } from './namespace';
import { type Declaration, parseRules } from './parseRules';
import { sanitiseDeclarations } from './sanitiseDeclarations';

export interface Stylesheet {
  css: string;
  /** The selectors of the rules that set vertical writing. */
  verticalSelectors: string[];
}

const MAX_SOURCE_LENGTH = 512 * 1024;
const SAFE_SELECTOR_PATTERN = /^[^{}<@;\\/]{1,5000}$/;
const ROOT_COMPOUND_PATTERN =
  /^(?:(?:html|:root)(?![\w-])([^\s>]*)[\s>]*(?=body|$)|html(?![\w-])|:root)?(?:body(?![\w-]))?/i;

export function parseStylesheet(source: string): Stylesheet {
  const rules: string[] = [];
  const verticalSelectors: string[] = [];
  for (const { selectorList, declarations } of parseRules(source.slice(0, MAX_SOURCE_LENGTH))) {
    if (!SAFE_SELECTOR_PATTERN.test(selectorList)) continue;
    const selectors = selectorList.split(',').map((selector) => selector.trim());
    if (declarations.some(isVerticalWriting)) verticalSelectors.push(...selectors);
    const block = sanitiseDeclarations(declarations);
    if (block) rules.push(`${selectors.map(convertSelector).join(',')}{${block}}`);
  }
  return { css: rules.join('\n'), verticalSelectors };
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
