import { BLOCK_ELEMENTS, createNameSet } from '../markup/elementNames';
import type { MarkupElement } from '../markup/nodes';

export type Namespace = 'html' | 'svg' | 'math';

/** Other elements are replaced by their content. */
const ALLOWED_ELEMENTS: Record<Namespace, ReadonlySet<string>> = {
  html: createNameSet(`
    a abbr address article aside b bdi bdo big blockquote br caption center cite code dd del dfn div
    dl dt em figcaption figure footer h1 h2 h3 h4 h5 h6 header hgroup hr i ins kbd li mark nav ol p
    pre q rb rp rt rtc ruby s samp section small span strike strong sub sup table tbody td tfoot th
    thead time tr tt u ul var wbr
  `),
  svg: createNameSet(`
    svg circle clippath defs ellipse g line lineargradient marker path polygon polyline
    radialgradient rect stop text tspan
  `),
  math: createNameSet(`
    math menclose merror mfrac mi mmultiscripts mn mo mover mpadded mphantom mprescripts mroot mrow
    ms mspace msqrt mstyle msub msubsup msup mtable mtd mtext mtr munder munderover none semantics
  `),
};

export const ALLOWED_ATTRIBUTES: Record<Namespace, ReadonlySet<string>> = {
  html: createNameSet(
    'align alt colspan dir hidden lang reversed rowspan scope start type valign value',
  ),
  svg: createNameSet(`
    clip-path clip-rule cx cy d dominant-baseline dx dy fill fill-opacity fill-rule font-size
    font-style font-weight gradienttransform gradientunits height marker-end marker-start
    markerheight markerwidth offset opacity orient points preserveaspectratio r refx refy rx ry
    stop-color stop-opacity stroke stroke-dasharray stroke-linecap stroke-linejoin stroke-opacity
    stroke-width text-anchor transform viewbox width x x1 x2 y y1 y2
  `),
  math: createNameSet(`
    accent accentunder columnalign columnspan depth dir display displaystyle fence form height
    largeop linethickness lspace mathvariant maxsize minsize movablelimits notation rowalign rowspan
    rspace scriptlevel separator stretchy symmetric width
  `),
};

const ROW_GROUP_CHILDREN = createNameSet('tr');
/** The HTML parser moves any other child out of a table, which would reorder the text. */
export const TABLE_CHILDREN = new Map([
  ['table', createNameSet('caption thead tbody tfoot tr')],
  ['thead', ROW_GROUP_CHILDREN],
  ['tbody', ROW_GROUP_CHILDREN],
  ['tfoot', ROW_GROUP_CHILDREN],
  ['tr', createNameSet('td th')],
]);
const TABLE_PARTS = createNameSet('caption thead tbody tfoot tr td th');

export function getNamespace({ name }: MarkupElement, outerNamespace: Namespace): Namespace {
  return outerNamespace === 'html' && (name === 'svg' || name === 'math') ? name : outerNamespace;
}

/** Returns null for an element that is replaced by its content. */
export function getOutputName(
  { name }: MarkupElement,
  namespace: Namespace,
  parentName: string,
): string | null {
  if (namespace === 'math' && !ALLOWED_ELEMENTS.math.has(name))
    return name === 'mfenced' ? 'mrow' : null;
  if (namespace === 'svg') return ALLOWED_ELEMENTS.svg.has(name) ? name : null;
  if (TABLE_PARTS.has(name) && !TABLE_CHILDREN.get(parentName)?.has(name)) return 'div';
  if (ALLOWED_ELEMENTS[namespace].has(name)) return name;
  return BLOCK_ELEMENTS.has(name) && name !== 'body' ? 'div' : null;
}
