import type { TextRange } from '@/epub/types';

import type { Highlight, Rect } from '../messages';
import type { ContentIndex } from './ContentIndex';
import { createElement, hasArea } from './dom';
import { getVisibleBounds, measureDistance, type Point, uniteRects } from './rects';

/** Bridges the gap between two lines of one highlight. */
const TAP_TOLERANCE = 4;
const EMPHASIS_DURATION_MS = 2400;

function createBox({ x, y, width, height }: Rect): HTMLElement {
  const box = createElement('div', 'hitherto-mark-line');
  box.style.cssText = `left:${x}px;top:${y}px;width:${width}px;height:${height}px`;
  return box;
}

/** Joins the rects of consecutive text nodes that continue the same line. */
function mergeLineRects(rects: Rect[], isVertical: boolean): Rect[] {
  const [start, size] = isVertical ? (['x', 'width'] as const) : (['y', 'height'] as const);
  const lines: Rect[] = [];
  for (const rect of rects) {
    const line = lines.at(-1);
    const middle = { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
    const isOnLine =
      line && middle[start] > line[start] && middle[start] < line[start] + line[size];
    const union = isOnLine && uniteRects([line, rect]);
    const length = isVertical ? 'height' : 'width';
    if (union && union[length] - line[length] - rect[length] < rect[size] / 2) {
      lines[lines.length - 1] = union;
    } else {
      lines.push(rect);
    }
  }
  return lines;
}

/**
 * Draws highlights as boxes behind the text. Wrapping the text in elements instead would change
 * which of the book's selectors match and where words hyphenate.
 */
export class MarkLayer {
  readonly element = createElement('div', 'hitherto-marks');
  private marks: { highlight: Highlight; element: HTMLElement }[] = [];
  private emphasis: { range: TextRange; element: HTMLElement } | null = null;

  constructor(
    private readonly index: ContentIndex,
    private readonly isVertical: boolean,
  ) {}

  drawHighlights(highlights: Highlight[]): void {
    const marks = highlights.map((highlight) => {
      const element = createElement('div', 'hitherto-mark', ...this.createBoxes(highlight.range));
      element.dataset.color = highlight.color ?? 'none';
      element.toggleAttribute('data-has-note', highlight.hasNote);
      return { highlight, element };
    });
    this.emphasis?.element.replaceChildren(...this.createBoxes(this.emphasis.range));
    for (const { element } of this.marks) element.remove();
    this.element.append(...marks.map(({ element }) => element));
    this.marks = marks;
  }

  emphasiseRange(range: TextRange): void {
    const element = createElement('div', 'hitherto-emphasis', ...this.createBoxes(range));
    this.emphasis?.element.remove();
    this.emphasis = { range, element };
    this.element.append(element);
    const fade = element.animate({ opacity: [0.45, 0.45, 0] }, EMPHASIS_DURATION_MS);
    fade.onfinish = () => {
      element.remove();
      if (this.emphasis?.element === element) this.emphasis = null;
    };
  }

  /** Prefers the shortest highlight, which a longer one could otherwise cover completely. */
  findHighlightAt(point: Point): { id: string; rect: Rect } | null {
    const getLength = ({ range }: Highlight) => range.end - range.start;
    const [hit] = this.marks
      .map(({ highlight, element }) => ({
        highlight,
        rects: [...element.children].map((box) => box.getBoundingClientRect()),
      }))
      .filter(({ rects }) => rects.some((rect) => measureDistance(point, rect) <= TAP_TOLERANCE))
      .sort((first, second) => getLength(first.highlight) - getLength(second.highlight));
    const rect = hit && getVisibleBounds(hit.rects);
    return rect ? { id: hit.highlight.id, rect } : null;
  }

  private createBoxes(range: TextRange): HTMLElement[] {
    const origin = this.element.getBoundingClientRect();
    const rects = this.index
      .getDomRanges(range)
      .flatMap((domRange) => [...domRange.getClientRects()])
      .filter(hasArea)
      .map(({ x, y, width, height }) => ({ x: x - origin.x, y: y - origin.y, width, height }));
    return mergeLineRects(rects, this.isVertical).map(createBox);
  }
}
