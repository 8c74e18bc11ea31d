export function createNameSet(spaceSeparatedNames: string): ReadonlySet<string> {
  return new Set(spaceSeparatedNames.trim().split(/\s+/));
}

export const VOID_ELEMENTS = createNameSet(
  'area base br col embed hr img input link meta param source track wbr',
);

/** Elements that start and end a line of text. */
export const BLOCK_ELEMENTS = createNameSet(`
  address article aside blockquote body br caption center dd details div dl dt fieldset figcaption
  figure footer form h1 h2 h3 h4 h5 h6 header hgroup hr html li main nav ol p pre section summary
  table tbody td tfoot th thead tr ul
`);

/** Elements whose content is not part of the book's text. `case` is a branch of `epub:switch`. */
export const NON_CONTENT_ELEMENTS = createNameSet(`
  annotation annotation-xml case colgroup desc head iframe metadata noembed noframes script select
  style template textarea title
`);

export const RUBY_TEXT_ELEMENTS = createNameSet('rt rp rtc');

export const HEADING_ELEMENTS = createNameSet('h1 h2 h3 h4 h5 h6');

const CELLS = createNameSet('td th');
const DEFINITIONS = createNameSet('dd dt');
/** For a start tag, the elements that it closes in markup that omits end tags. */
export const IMPLIED_END_TAGS = new Map([
  ['body', createNameSet('head')],
  ['p', createNameSet('p')],
  ['li', createNameSet('li')],
  ['tr', createNameSet('td th tr')],
  ['td', CELLS],
  ['th', CELLS],
  ['dd', DEFINITIONS],
  ['dt', DEFINITIONS],
]);
