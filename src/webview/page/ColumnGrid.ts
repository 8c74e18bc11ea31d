import type { Point } from './rects';

/** The direction in which a chapter's columns follow each other. Vertical text stacks them down. */
export type ColumnFlow = 'right' | 'left' | 'down';

/** The clip is centred on a multiple of this many columns, because moving it causes a repaint. */
const CLIP_RADIUS = 4;

/** Maps the viewport's coordinates to column indexes. One column and its gap are one page in size. */
export class ColumnGrid {
  /** `track` holds the columns, has the size of one page, and is translated to show a column. */
  constructor(
    private readonly track: HTMLElement,
    private readonly flow: ColumnFlow,
  ) {}

  /** Returns a function that is valid until the track moves. */
  createLocator(): (rect: DOMRect) => { firstColumn: number; lastColumn: number } {
    const origin = this.track.getBoundingClientRect();
    return (rect) => {
      const [start, end, pageSize] = this.projectRect(rect, origin);
      // The inset keeps a rect that touches a page's edge out of the adjacent column.
      const inset = Math.min(1, (end - start) / 2);
      return {
        firstColumn: Math.floor((start + inset) / pageSize),
        lastColumn: Math.floor((end - inset) / pageSize),
      };
    };
  }

  /** Returns the translation of the track that shows `column`. */
  getTranslation(column: number): Point {
    const { offsetWidth, offsetHeight } = this.track;
    if (this.flow === 'down') return { x: 0, y: -column * offsetHeight };
    return { x: column * (this.flow === 'right' ? -offsetWidth : offsetWidth), y: 0 };
  }

  /**
   * Returns a `clip-path` that leaves only the columns near `column` to paint. Chromium otherwise
   * paints the whole chapter whenever the track slides.
   */
  getClipPath(column: number): string {
    const pageSize = this.flow === 'down' ? this.track.offsetHeight : this.track.offsetWidth;
    const centerColumn = Math.round(column / CLIP_RADIUS) * CLIP_RADIUS;
    const start = `${(centerColumn - CLIP_RADIUS) * pageSize}px`;
    const end = `calc(100% - ${(centerColumn + CLIP_RADIUS + 1) * pageSize}px)`;
    switch (this.flow) {
      case 'right':
        return `inset(0 ${end} 0 ${start})`;
      case 'left':
        return `inset(0 ${start} 0 ${end})`;
      case 'down':
        return `inset(${start} 0 ${end} 0)`;
    }
  }

  private projectRect(rect: DOMRect, origin: DOMRect): [start: number, end: number, size: number] {
    // The origin's own size is imprecise under a fractional translation.
    const [width, height] = [Math.round(origin.width), Math.round(origin.height)];
    switch (this.flow) {
      case 'right':
        return [rect.left - origin.left, rect.right - origin.left, width];
      case 'left':
        return [origin.right - rect.right, origin.right - rect.left, width];
      case 'down':
        return [rect.top - origin.top, rect.bottom - origin.top, height];
    }
  }
}
