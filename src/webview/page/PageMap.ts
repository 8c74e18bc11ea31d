import type { TextRange } from '@/epub/types';

import type { ColumnGrid } from './ColumnGrid';
import type { ContentItem } from './ContentIndex';
import { createTextRange, hasArea } from './dom';

/** The content that stays on the page when the layout changes: a text offset or a textless box. */
export type Anchor = number | Element | 'start' | 'end';

interface MeasuredItem extends ContentItem {
  firstColumn: number;
  lastColumn: number;
}

/** Shared, because the document tracks every range until it is garbage collected. */
const itemRange = new Range();

function measureItem({ node, nodeOffset, fixedPage, start, end }: ContentItem): DOMRect {
  // Content that its page clips has a rect in another column.
  if (fixedPage) return fixedPage.getBoundingClientRect();
  if (node instanceof Element) return node.getBoundingClientRect();
  itemRange.setStart(node, start - nodeOffset);
  itemRange.setEnd(node, end - nodeOffset);
  return itemRange.getBoundingClientRect();
}

/** A space can lie at the end of one page in one layout, and at the start of the next in another. */
function skipWhitespace({ node, nodeOffset }: ContentItem, textOffset: number): number {
  const remainder = node instanceof Text ? node.data.slice(textOffset - nodeOffset) : '';
  return textOffset + Math.max(remainder.search(/\S/), 0);
}

/**
 * A float that does not fit can skip a column, which the text after it then fills. That column must
 * not start at the float's offset, so this removes each item that skips such a column.
 */
function removeDisplacedItems(items: MeasuredItem[]): MeasuredItem[] {
  let nextColumn = 0;
  return items.filter(({ firstColumn, lastColumn }, index) => {
    const isInNextColumn = (item: MeasuredItem) =>
      item.firstColumn <= nextColumn && nextColumn <= item.lastColumn;
    if (firstColumn > nextColumn && items.slice(index).some(isInNextColumn)) return false;
    nextColumn = Math.max(nextColumn, lastColumn + 1);
    return true;
  });
}

/** One layout of a chapter. A page is a column that has content, so no page is blank. */
export class PageMap {
  private readonly items: MeasuredItem[] = [];
  private readonly orderedItems: MeasuredItem[];
  private readonly columns: number[];

  constructor(
    private readonly grid: ColumnGrid,
    items: ContentItem[],
    private readonly textLength: number,
  ) {
    const locateRect = grid.createLocator();
    const columns = new Set<number>();
    for (const item of items) {
      const rect = measureItem(item);
      const { firstColumn, lastColumn } = locateRect(rect);
      if (!hasArea(rect) || firstColumn < 0) continue;
      this.items.push({ ...item, firstColumn, lastColumn });
      for (let column = firstColumn; column <= lastColumn; column++) columns.add(column);
    }
    this.orderedItems = removeDisplacedItems(this.items);
    this.columns = [...columns].sort((first, second) => first - second);
  }

  get pageCount(): number {
    return Math.max(this.columns.length, 1);
  }

  getColumn(pageIndex: number): number {
    return this.columns[pageIndex] ?? 0;
  }

  findPage(anchor: Anchor): number {
    if (anchor === 'start' || anchor === 0) return 0;
    const pageIndex = anchor === 'end' ? -1 : this.columns.indexOf(this.findColumn(anchor));
    return pageIndex === -1 ? this.pageCount - 1 : pageIndex;
  }

  /** Returns the first content of a page. */
  getAnchor(pageIndex: number): Anchor {
    if (pageIndex === 0) return 'start';
    const node = this.findFirstItem(pageIndex)?.node;
    return node instanceof Element ? node : this.findPageStart(pageIndex);
  }

  /** The ranges of consecutive pages adjoin, and together they cover the whole text. */
  getTextRange(pageIndex: number): TextRange {
    return { start: this.findPageStart(pageIndex), end: this.findPageStart(pageIndex + 1) };
  }

  private findFirstItem(pageIndex: number): MeasuredItem | undefined {
    const column = this.columns[pageIndex] ?? Infinity;
    return this.orderedItems.find((item) => item.lastColumn >= column);
  }

  private findPageStart(pageIndex: number): number {
    if (pageIndex === 0) return 0;
    const item = this.findFirstItem(pageIndex);
    if (!item) return this.textLength;

    const column = this.getColumn(pageIndex);
    let [low, high] = [item.start, item.firstColumn >= column ? item.start : item.end];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.locateCharacter(item, middle) < column) low = middle + 1;
      else high = middle;
    }
    return skipWhitespace(item, low);
  }

  private findColumn(anchor: number | Element): number {
    if (anchor instanceof Element) {
      return this.grid.createLocator()(anchor.getBoundingClientRect()).firstColumn;
    }
    const item =
      this.items.find(({ start, end }) => start <= anchor && anchor < end) ??
      this.items.find(({ start }) => start >= anchor);
    return item ? this.locateCharacter(item, Math.max(anchor, item.start)) : -1;
  }

  /** Returns the column of the first visible character at or after `textOffset`. */
  private locateCharacter(item: MeasuredItem, textOffset: number): number {
    const { node, nodeOffset, firstColumn, lastColumn } = item;
    if (!(node instanceof Text) || firstColumn === lastColumn) return firstColumn;

    for (let offset = skipWhitespace(item, textOffset); offset < item.end; offset++) {
      const range = createTextRange(node, offset - nodeOffset, offset - nodeOffset + 1);
      // A line's first character also reports the hyphen, or an empty rect, on the previous line.
      const rect = [...range.getClientRects()].findLast(hasArea);
      if (rect) return this.grid.createLocator()(rect).firstColumn;
    }
    return lastColumn;
  }
}
