import { escapeUTF8 } from 'entities/escape';

import { createNameSet } from '../markup/elementNames';
import {
  findClosest,
  findElementsByName,
  getTextContent,
  isElement,
  type MarkupElement,
  type MarkupNode,
} from '../markup/nodes';
import { findDeclarations } from '../styles/findDeclarations';
import { parseRules, type Rule } from '../styles/parseRules';

const ELEMENT_NAMES = createNameSet('circle ellipse g line path polygon polyline rect text tspan');
const ATTRIBUTE_NAMES = createNameSet(
  'cx cy d fill fill-opacity fill-rule font-family font-size font-style font-weight height opacity points r rx ry stroke stroke-width text-anchor transform width x x1 x2 y y1 y2',
);
/** Lettering needs far fewer; matching rules to elements costs the product of the two counts. */
const MAX_RULE_COUNT = 50;

/**
 * Returns an SVG of what is drawn over `image`, such as the title, or null when nothing is. It has
 * only shapes and presentation attributes, which the SVG decoders of iOS and Android both support.
 */
export function createCoverOverlay(image: MarkupElement): string | null {
  const svg = findClosest(image, ({ name }) => name === 'svg');
  const viewBox = svg?.attributes.viewbox;
  if (!svg || !viewBox) return null;

  const css = findElementsByName(svg, 'style').map(getTextContent).join('\n');
  const rules = parseRules(css).slice(0, MAX_RULE_COUNT);
  const shapes = svg.children
    .filter((child) => isElement(child) && child.sourceOffset > image.sourceOffset)
    .map((child) => renderNode(child, rules))
    .join('');
  if (shapes === '') return null;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${escapeUTF8(viewBox)}">${shapes}</svg>`;
}

function renderNode(node: MarkupNode, rules: Rule[]): string {
  if (!isElement(node)) return escapeUTF8(node.text);
  if (!ELEMENT_NAMES.has(node.name)) return '';

  const values = new Map([...Object.entries(node.attributes), ...findDeclarations(node, rules)]);
  const attributes = [...values]
    .filter(([name]) => ATTRIBUTE_NAMES.has(name))
    .map(([name, value]) => ` ${name}="${escapeUTF8(value)}"`)
    .join('');
  const content = node.children.map((child) => renderNode(child, rules)).join('');
  return `<${node.name}${attributes}>${content}</${node.name}>`;
}
