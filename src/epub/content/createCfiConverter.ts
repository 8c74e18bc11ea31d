import { isElement, type MarkupNode } from '../markup/nodes';
import type { ChapterContent } from '../types';
import { type CfiPoint, type CfiStep, formatCfi, formatCfiRange, parseCfi } from './cfi';
import { findFirstIndex } from './findFirstIndex';
import type { Slice } from './loadSlices';
import type { RenderedChapter, Run } from './renderChapter';

type CfiConverter = Pick<
  ChapterContent,
  'convertOffsetToCfi' | 'convertCfiToOffset' | 'convertRangeToCfi' | 'convertCfiToRange'
>;

/** Converts between offsets into a rendered chapter's text and CFIs into its source documents. */
export function createCfiConverter(
  { runs, text, slices }: RenderedChapter,
  spineStep: number,
  firstSpineIndex: number,
): CfiConverter {
  function getSteps(node: MarkupNode, { spineIndex, document }: Slice): CfiStep[] {
    const steps: CfiStep[] = [];
    for (let current = node; current.parent; current = current.parent) {
      const id = isElement(current) ? current.attributes.id : undefined;
      steps.unshift({ index: current.step, id, isIndirect: !current.parent.parent });
    }
    return [
      { index: spineStep },
      { index: (spineIndex + 1) * 2, id: document.itemrefId },
      ...steps,
    ];
  }

  function getPointInRun({ node, slice, start }: Run, textOffset: number): CfiPoint {
    const steps = getSteps(node, slice);
    if (!isElement(node))
      return { steps, characterOffset: node.characterOffset + textOffset - start };
    if (textOffset === start) return { steps, characterOffset: null };
    // The point after an image is the start of the character data that follows it.
    const isIndirect = steps.at(-1)?.isIndirect;
    return {
      steps: [...steps.slice(0, -1), { index: node.step + 1, isIndirect }],
      characterOffset: 0,
    };
  }

  /** An offset between two runs is in the later run as a start, and in the earlier one as an end. */
  function getPoint(unclampedOffset: number, edge: 'start' | 'end'): CfiPoint {
    const offset = Math.max(0, Math.min(unclampedOffset, text.length));
    const runIndex = findFirstIndex(runs, (run) =>
      edge === 'start' ? run.end > offset : run.end >= offset,
    );
    const run = runs[runIndex] ?? runs.at(-1);
    if (run) return getPointInRun(run, offset);
    return {
      steps: [{ index: spineStep }, { index: (firstSpineIndex + 1) * 2 }],
      characterOffset: null,
    };
  }

  function findOffset(point: CfiPoint): number | null {
    const run =
      runs[
        findFirstIndex(runs, (other) => comparePoints(getPointInRun(other, other.end), point) >= 0)
      ];
    if (run && comparePoints(getPointInRun(run, run.start), point) <= 0) {
      if (!isElement(run.node))
        return run.start + (point.characterOffset ?? 0) - run.node.characterOffset;
      return point.steps.at(-1)?.index === run.node.step ? run.start : run.end;
    }
    if (run && run !== runs[0]) return run.start;
    // Outside the runs, a point is in this chapter only if it names an element of the chapter.
    if (!isRenderedElement(point)) return null;
    return run ? 0 : text.length;
  }

  function isRenderedElement({ steps: [, itemStep, ...steps] }: CfiPoint): boolean {
    let node: MarkupNode | undefined = slices.find(
      ({ spineIndex }) => (spineIndex + 1) * 2 === itemStep?.index,
    )?.root;
    for (const { index } of steps) {
      node =
        node && isElement(node) ? node.children.find((child) => child.step === index) : undefined;
    }
    return node !== undefined && isElement(node);
  }

  function convertCfiToRange(cfi: string) {
    const points = parseCfi(cfi);
    const start = points && findOffset(points.start);
    const end = points && findOffset(points.end);
    return start === null || end === null || end < start ? null : { start, end };
  }

  return {
    convertOffsetToCfi: (textOffset) => formatCfi(getPoint(textOffset, 'start')),
    convertCfiToOffset: (cfi) => convertCfiToRange(cfi)?.start ?? null,
    convertRangeToCfi: ({ start, end }) =>
      formatCfiRange(getPoint(start, 'start'), getPoint(end, end > start ? 'end' : 'start')),
    convertCfiToRange,
  };
}

/** Orders points as the standard does: step by step, with an ancestor before its descendants. */
function comparePoints(first: CfiPoint, second: CfiPoint): number {
  for (const [depth, { index }] of first.steps.entries()) {
    const difference = index - (second.steps[depth]?.index ?? -1);
    if (difference !== 0) return difference;
  }
  return (
    first.steps.length - second.steps.length ||
    (first.characterOffset ?? 0) - (second.characterOffset ?? 0)
  );
}
