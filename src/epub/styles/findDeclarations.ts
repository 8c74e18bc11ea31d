import { type MarkupElement, splitTokens } from '../markup/nodes';
import { type Declaration, parseDeclarations, type Rule } from './parseRules';

const SIMPLE_SELECTOR_PATTERN = /[.#]?[^.#]+/g;

/**
 * Returns the declarations that apply to `element`, in source order and with its `style` last. Only
 * selectors made of a name, classes and an id are matched, and specificity is ignored.
 */
export function findDeclarations(
  { name, attributes }: Pick<MarkupElement, 'name' | 'attributes'>,
  rules: Rule[],
): Declaration[] {
  const classSelectors = splitTokens(attributes.class).map((className) => `.${className}`);
  const ownSelectors = [name, `#${attributes.id}`, ...classSelectors];
  const matchesElement = (selector: string) =>
    selector
      .trim()
      .match(SIMPLE_SELECTOR_PATTERN)
      ?.every((part) => ownSelectors.includes(part));

  return [
    ...rules
      .filter(({ selectorList }) => selectorList.split(',').some(matchesElement))
      .flatMap(({ declarations }) => declarations),
    ...parseDeclarations(attributes.style ?? ''),
  ];
}
