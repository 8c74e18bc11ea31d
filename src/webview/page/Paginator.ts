import type { PageMessageOf, TurnDirection } from '../messages';
import { postToHost } from './bridge';
import type { ChapterView } from './ChapterView';
import type { Anchor } from './PageMap';

/** How far a page follows the finger when there is no page to turn to. */
const OVERSCROLL_RATIO = 0.25;

interface Page {
  view: ChapterView;
  pageIndex: number;
}

/** Holds the reading position, and moves the current chapter and its neighbours to show it. */
export class Paginator {
  private position: (Page & { anchor: Anchor }) | null = null;
  private dragShift = 0;
  private lastLayoutJson = '';

  constructor(
    private readonly views: ReadonlyMap<number, ChapterView>,
    private readonly onPageShown: (view: ChapterView, textOffset: number) => void,
  ) {}

  get currentView(): ChapterView | undefined {
    return this.position?.view;
  }

  /** Returns the turn that moves the page by a horizontal `shift`. */
  getTurnDirection(shift: number): TurnDirection {
    return Math.sign(shift) === this.currentView?.forwardSign ? 'forward' : 'backward';
  }

  /** With a finite `maxPageLength`, `restoreAnchor` has to follow and corrects the page count. */
  jumpTo(view: ChapterView, anchor: Anchor, maxPageLength: number): void {
    this.setPosition({ view, pageIndex: 0 }, anchor);
    // A chapter that is not adjacent, or rests on the wrong side, must not stay visible.
    for (const otherView of this.views.values()) {
      if (otherView !== view) otherView.invalidateLayout();
    }
    view.runWithPartialLayout(anchor, maxPageLength, () => {
      this.showAnchor();
      this.reportPage('jump');
    });
  }

  restoreAnchor(): void {
    this.showAnchor();
    this.reportPage('layout');
  }

  /** Shows the anchor's page sooner than `restoreAnchor`, which has to follow and reports it. */
  previewAnchor(maxPageLength: number): void {
    if (!this.position) return;
    const { view, anchor } = this.position;
    view.runWithPartialLayout(anchor, maxPageLength, () => this.showAnchor());
  }

  /** Lays out the neighbouring chapter in `direction`, and places it just outside the viewport. */
  prepareNeighbour(direction: TurnDirection): void {
    if (this.dragShift !== 0) return;
    const page = this.findNeighbourPage(direction);
    page?.view.placePage(page.pageIndex, -this.getTurnShift(direction));
  }

  dragPage(distance: number): void {
    if (!this.position) return;
    const direction = this.getTurnDirection(distance);
    if (direction !== this.getTurnDirection(this.dragShift)) this.releaseNeighbour();
    const target = this.findAdjacentPage(direction);
    this.dragShift = target ? distance : distance * OVERSCROLL_RATIO;
    this.position.view.placePage(this.position.pageIndex, this.dragShift);
    if (target && target.view !== this.position.view) {
      target.view.placePage(target.pageIndex, distance - this.getTurnShift(direction));
    }
  }

  cancelDrag(): void {
    if (!this.position || this.dragShift === 0) return;
    this.position.view.slidePage(this.position.pageIndex, this.dragShift, 0);
    this.releaseNeighbour();
    this.dragShift = 0;
  }

  turnPage(direction: TurnDirection): void {
    if (!this.position) return;
    const target = this.findAdjacentPage(direction);
    if (!target) {
      this.cancelDrag();
      postToHost({ type: 'edgeReached', direction });
      return;
    }
    const { view, pageIndex } = this.position;
    const turnShift = this.getTurnShift(direction);
    if (target.view !== view) view.slidePage(pageIndex, this.dragShift, turnShift);
    target.view.slidePage(target.pageIndex, this.dragShift - turnShift, 0);
    this.setPosition(target, target.view.pages.getAnchor(target.pageIndex));
    this.reportPage(direction);
  }

  /** Shows the page that holds the anchor now. The anchor itself changes only by navigation. */
  private showAnchor(): void {
    if (!this.position) return;
    const { view, anchor } = this.position;
    this.position.pageIndex = view.pages.findPage(anchor);
    view.placePage(this.position.pageIndex, this.dragShift);
  }

  private releaseNeighbour(): void {
    if (this.dragShift === 0) return;
    const direction = this.getTurnDirection(this.dragShift);
    const page = this.findAdjacentPage(direction);
    if (!page || page.view === this.currentView) return;
    const restingShift = -this.getTurnShift(direction);
    page.view.slidePage(page.pageIndex, this.dragShift + restingShift, restingShift);
  }

  /** Returns the horizontal distance that a page travels in a turn. */
  private getTurnShift(direction: TurnDirection): number {
    const forwardShift = (this.currentView?.forwardSign ?? 0) * window.innerWidth;
    return direction === 'forward' ? forwardShift : -forwardShift;
  }

  private findAdjacentPage(direction: TurnDirection): Page | null {
    if (!this.position) return null;
    const { view } = this.position;
    const pageIndex = this.position.pageIndex + (direction === 'forward' ? 1 : -1);
    const isInChapter = pageIndex >= 0 && pageIndex < view.pages.pageCount;
    return isInChapter ? { view, pageIndex } : this.findNeighbourPage(direction);
  }

  private findNeighbourPage(direction: TurnDirection): Page | null {
    if (!this.position) return null;
    const isForward = direction === 'forward';
    const view = this.views.get(this.position.view.chapterIndex + (isForward ? 1 : -1));
    return view ? { view, pageIndex: isForward ? 0 : view.pages.pageCount - 1 } : null;
  }

  private setPosition(page: Page, anchor: Anchor): void {
    document.getSelection()?.removeAllRanges();
    for (const view of this.views.values()) view.setIsCurrent(view === page.view);
    this.position = { ...page, anchor };
    this.dragShift = 0;
  }

  private reportPage(cause: PageMessageOf<'pageChanged'>['cause']): void {
    if (!this.position) return;
    const { view, pageIndex } = this.position;
    const layout = {
      chapterIndex: view.chapterIndex,
      pageIndex,
      pageCount: view.pages.pageCount,
      visibleRange: view.pages.getTextRange(pageIndex),
    };
    const layoutJson = JSON.stringify(layout);
    if (cause !== 'layout' || layoutJson !== this.lastLayoutJson) {
      postToHost({ type: 'pageChanged', cause, ...layout });
    }
    this.lastLayoutJson = layoutJson;
    this.onPageShown(view, layout.visibleRange.start);
  }
}
