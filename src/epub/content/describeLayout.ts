import { getDirection } from '../language';
import { type MarkupElement, splitTokens } from '../markup/nodes';
import { DOCUMENT_ATTRIBUTE } from '../styles/namespace';
import { parseDeclarations } from '../styles/parseRules';
import { isVerticalWriting, type Stylesheet } from '../styles/parseStylesheet';
import type { ChapterContent } from '../types';
import { getDocumentAttributes } from './renderAttributes';

type ChapterLayout = Pick<ChapterContent, 'css' | 'language' | 'direction' | 'writingMode'>;

/** The reader sets the page's margins and base size, whatever the book gives its `body`. */
const DOCUMENT_RULE = `div[${DOCUMENT_ATTRIBUTE}]{display:block!important;margin:0!important;padding:0!important;border:0!important;width:auto!important;max-width:none!important;font-size:1em!important}`;
const ROOT_SELECTOR_PATTERN = /^(?:html|body|:root)?(?:\.([\w-]+))?$/i;

/** `root` is the spine item that holds most of the chapter. */
export function describeLayout(
  root: MarkupElement | undefined,
  stylesheets: Stylesheet[],
  bookLanguage: string | null,
): ChapterLayout {
  const attributes = root ? getDocumentAttributes(root) : {};
  const language = attributes.lang || attributes['xml:lang'] || bookLanguage;
  const classNames = splitTokens(attributes.class);
  const matchesRoot = (selector: string) => {
    const match = ROOT_SELECTOR_PATTERN.exec(selector);
    return match !== null && (match[1] === undefined || classNames.includes(match[1]));
  };
  const isVertical =
    parseDeclarations(attributes.style ?? '').some(isVerticalWriting) ||
    stylesheets.some((stylesheet) => stylesheet.verticalSelectors.some(matchesRoot));

  return {
    css: [...stylesheets.map((stylesheet) => stylesheet.css), DOCUMENT_RULE].join('\n'),
    language,
    direction:
      attributes.dir === 'rtl' || attributes.dir === 'ltr'
        ? attributes.dir
        : getDirection(language),
    writingMode: isVertical ? 'vertical-rl' : 'horizontal-tb',
  };
}
