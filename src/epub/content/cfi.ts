/** Syntax of EPUB Canonical Fragment Identifiers 1.1. */

export interface CfiStep {
  /** Even for a child element, odd for the character data between elements. */
  index: number;
  id?: string;
  /** Whether the step follows a `!`, into the document that the previous step references. */
  isIndirect?: boolean;
}

export interface CfiPoint {
  steps: CfiStep[];
  characterOffset: number | null;
}

const ASSERTION = String.raw`\[((?:\^.|[^\]^])*)\]`;
const TOKEN_PATTERN = new RegExp(
  String.raw`(!?)\/(\d+)(?:${ASSERTION})?|:(\d+)(?:${ASSERTION})?|(,)|!?[~@][\d.:@]+|!`,
  'y',
);

export function formatCfi(point: CfiPoint): string {
  return `epubcfi(${formatPath(point)})`;
}

export function formatCfiRange(start: CfiPoint, end: CfiPoint): string {
  // Each local path keeps at least its last step.
  const maxCommonCount = Math.min(start.steps.length, end.steps.length) - 1;
  let commonCount = 0;
  while (
    commonCount < maxCommonCount &&
    start.steps[commonCount]?.index === end.steps[commonCount]?.index
  ) {
    commonCount++;
  }
  const parentPath = formatPath({
    steps: start.steps.slice(0, commonCount),
    characterOffset: null,
  });
  const localPaths = [start, end].map((point) =>
    formatPath({ ...point, steps: point.steps.slice(commonCount) }),
  );
  return `epubcfi(${[parentPath, ...localPaths].join(',')})`;
}

/** Returns null for invalid syntax. The two points of a CFI that is not a range are equal. */
export function parseCfi(cfi: string): { start: CfiPoint; end: CfiPoint } | null {
  const body = /^epubcfi\((\/.+)\)$/.exec(cfi)?.[1];
  if (!body) return null;

  let path: CfiPoint = { steps: [], characterOffset: null };
  const paths = [path];
  for (TOKEN_PATTERN.lastIndex = 0; TOKEN_PATTERN.lastIndex < body.length;) {
    const token = TOKEN_PATTERN.exec(body);
    if (!token) return null;
    const [, indirection, index, assertion, characterOffset, , comma] = token;
    if (index)
      path.steps.push({
        index: Number(index),
        id: readId(assertion),
        isIndirect: indirection === '!',
      });
    if (characterOffset) path.characterOffset = Number(characterOffset);
    if (comma) paths.push((path = { steps: [], characterOffset: null }));
  }

  const [parent, start, end] = paths as [CfiPoint, CfiPoint?, CfiPoint?];
  if (paths.length === 1) return { start: parent, end: parent };
  if (!start || !end || paths.length > 3) return null;
  const joinToParent = (local: CfiPoint) => ({
    ...local,
    steps: [...parent.steps, ...local.steps],
  });
  return { start: joinToParent(start), end: joinToParent(end) };
}

function formatPath({ steps, characterOffset }: CfiPoint): string {
  const formatStep = ({ index, id, isIndirect }: CfiStep) =>
    `${isIndirect ? '!' : ''}/${index}${id ? `[${id.replace(/[\^[\](),;=]/g, '^$&')}]` : ''}`;
  return steps.map(formatStep).join('') + (characterOffset === null ? '' : `:${characterOffset}`);
}

/** An assertion can end with parameters, as in `[para05;s=b]`. */
function readId(assertion = ''): string | undefined {
  return /^(?:\^.|[^;])+/.exec(assertion)?.[0].replace(/\^(.)/g, '$1');
}
