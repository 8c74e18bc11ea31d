import type { Highlight, HostMessageOf } from '../messages';
import { createScopedStyleSheet } from './bookStyles';
import { ColumnGrid } from './ColumnGrid';
import { ContentIndex, type ContentItem } from './ContentIndex';
import { createContent, hasOnlyPlates, joinCjkSourceLines } from './createContent';
import { createElement } from './dom';
import { keepDropCapsWithText } from './dropCaps';
import { fitWideContent } from './fitContent';
import { findFixedPages, scaleFixedPages } from './fixedPages';
import { MarkLayer } from './MarkLayer';
import { type Anchor, PageMap } from './PageMap';
import { hideBlocksAfter, showAllBlocks } from './partialLayout';
import { createQuestion } from './question';
import { unfloatWideElements } from './wideFloats';

const SLIDE_TIMING = { duration: 280, easing: 'cubic-bezier(0.2, 0.75, 0.25, 1)' };
const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');

/** One chapter's DOM. It fills the viewport, and is transparent wherever it has no text. */
export class ChapterView {
  readonly chapterIndex: number;
  readonly element: HTMLElement;
  readonly content: HTMLElement;
  readonly index: ContentIndex;
  readonly marks: MarkLayer;
  /** The sign of the horizontal movement of a forward page turn. */
  readonly forwardSign: 1 | -1;

  private readonly isVertical: boolean;
  private readonly track: HTMLElement;
  private readonly columns: HTMLElement;
  private readonly footer = createElement('div', 'hitherto-chapter-footer');
  private readonly grid: ColumnGrid;
  private readonly styleSheet: CSSStyleSheet;
  private highlights: Highlight[] = [];
  private layoutStyle = '';
  private pageMap: PageMap | null = null;

  constructor(viewport: HTMLElement, chapter: HostMessageOf<'addChapter'>) {
    this.chapterIndex = chapter.chapterIndex;
    this.isVertical = chapter.writingMode === 'vertical-rl';
    this.forwardSign = chapter.pageProgression === 'ltr' ? -1 : 1;
    this.content = createContent(chapter);
    this.index = new ContentIndex(this.content);
    this.marks = new MarkLayer(this.index, this.isVertical);
    this.styleSheet = createScopedStyleSheet(chapter.css, `#${this.content.id}`);
    document.adoptedStyleSheets = [...document.adoptedStyleSheets, this.styleSheet];

    this.columns = createElement('div', 'hitherto-columns', this.content, this.footer);
    const horizontalFlow = chapter.pageProgression === 'ltr' ? 'right' : 'left';
    const flow = this.isVertical ? 'down' : horizontalFlow;
    this.track = createElement('div', 'hitherto-track', this.marks.element, this.columns);
    this.grid = new ColumnGrid(this.track, flow);
    this.element = createElement('section', 'hitherto-chapter', this.track);
    this.element.dataset.flow = flow;
    this.element.toggleAttribute('data-has-only-plates', hasOnlyPlates(this.content));
    this.element.toggleAttribute('data-has-fixed-pages', findFixedPages(this.content).length > 0);
    this.setIsCurrent(false);
    this.element.hidden = true;
    viewport.append(this.element);
    joinCjkSourceLines(
      this.index.items.map(({ node }) => node).filter((node) => node instanceof Text),
    );
  }

  /** Lays the chapter out if no layout is current. */
  get pages(): PageMap {
    if (!this.pageMap) {
      showAllBlocks(this.content);
      this.pageMap = this.measurePages(this.index.items);
    }
    return this.pageMap;
  }

  /**
   * Unless a layout is current, calls `callback` while `pages` omits the blocks that start more than
   * `maxPageLength` characters after `anchor`. The next use of `pages` lays those out.
   */
  runWithPartialLayout(anchor: Anchor, maxPageLength: number, callback: () => void): void {
    const endOffset = this.getAnchorOffset(anchor) + maxPageLength;
    const { items } = this.index;
    const lastIndex = items.findIndex(({ end }) => end > endOffset);
    const lastItem = items[lastIndex];
    if (this.pageMap || !lastItem) return callback();

    showAllBlocks(this.content);
    hideBlocksAfter(lastItem.node, this.content);
    const pageMap = this.measurePages(items.slice(0, lastIndex + 1));
    // Hidden text and the source's indentation count as characters, and fill no page.
    const isPageFull = pageMap.getTextRange(pageMap.findPage(anchor)).end < lastItem.end;
    if (!isPageFull) return callback();

    this.pageMap = pageMap;
    callback();
    this.pageMap = null;
  }

  /** Hides a chapter that is not current, so the browser does not lay it out until it is needed. */
  invalidateLayout(): void {
    this.pageMap = null;
    this.element.hidden = this.element.ariaHidden === 'true';
  }

  /** Takes effect at the next use of `pages`, so a neighbour costs nothing until it is needed. */
  setLayoutStyle(layoutStyle: string): void {
    this.layoutStyle = layoutStyle;
    this.pageMap = null;
  }

  /** Changing `inert` recomputes every descendant's style, so only the focusable footer has it. */
  setIsCurrent(isCurrent: boolean): void {
    this.element.ariaHidden = String(!isCurrent);
    this.footer.inert = !isCurrent;
  }

  setHighlights(highlights: Highlight[]): void {
    this.highlights = highlights;
    if (this.pageMap) this.marks.drawHighlights(highlights);
  }

  setQuestion(question: string | null): void {
    this.footer.replaceChildren(...(question ? [createQuestion(question)] : []));
  }

  /** Shows a page `shift` pixels to the right of its resting position. */
  placePage(pageIndex: number, shift: number): void {
    for (const animation of this.track.getAnimations()) animation.cancel();
    const clipPath = this.grid.getClipPath(this.pages.getColumn(pageIndex));
    this.track.style.transform = this.getTransform(pageIndex, shift);
    this.columns.style.clipPath = clipPath;
  }

  slidePage(pageIndex: number, startShift: number, endShift: number): void {
    this.placePage(pageIndex, endShift);
    if (reducedMotionQuery.matches) return;
    const transform = [startShift, endShift].map((shift) => this.getTransform(pageIndex, shift));
    this.track.animate({ transform }, SLIDE_TIMING);
  }

  dispose(): void {
    this.element.remove();
    document.adoptedStyleSheets = document.adoptedStyleSheets.filter(
      (sheet) => sheet !== this.styleSheet,
    );
  }

  private getAnchorOffset(anchor: Anchor): number {
    if (typeof anchor === 'number') return anchor;
    if (anchor === 'start') return 0;
    return this.index.items.find(({ node }) => node === anchor)?.start ?? Infinity;
  }

  private measurePages(items: ContentItem[]): PageMap {
    this.element.hidden = false;
    this.element.style.cssText = this.layoutStyle;
    scaleFixedPages(this.content);
    if (!this.isVertical) unfloatWideElements(this.content);
    fitWideContent(this.content, this.isVertical);
    if (!this.isVertical) keepDropCapsWithText(this.content);
    const end = this.index.text.length;
    const footerItems = [...this.footer.children].map((node) => ({
      node,
      nodeOffset: end,
      start: end,
      end,
    }));
    const pageMap = new PageMap(this.grid, [...items, ...footerItems], end);
    this.marks.drawHighlights(this.highlights);
    return pageMap;
  }

  private getTransform(pageIndex: number, shift: number): string {
    const { x, y } = this.grid.getTranslation(this.pages.getColumn(pageIndex));
    return `translate(${x + shift}px, ${y}px)`;
  }
}
