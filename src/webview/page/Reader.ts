import type { Appearance } from '@contracts/user';

import type { Highlight, HostMessage, HostMessageOf } from '../messages';
import { applyColors, estimateMaxPageLength, formatLayoutStyle, type PageSize } from './appearance';
import { postToHost } from './bridge';
import { ChapterView } from './ChapterView';
import { addFaces, loadFaces } from './fonts';
import { requestImages, setImageSource } from './images';
import { Paginator } from './Paginator';

/** Longer than a slide, so that laying out a neighbour never delays a frame of the current page. */
const NEIGHBOUR_DELAY_MS = 320;

/** Applies the host's messages to the chapters that the page holds. */
export class Reader {
  private readonly views = new Map<number, ChapterView>();
  private readonly highlights = new Map<number, Highlight[]>();
  private readonly questions = new Map<number, string | null>();
  private appearance: Appearance | null = null;
  private pageSize: PageSize | null = null;
  private layoutStyle = '';
  private shownView: ChapterView | null = null;
  private neighbourTimer = 0;
  private layoutFrame = 0;

  readonly paginator = new Paginator(this.views, (view, textOffset) => {
    if (view !== this.shownView) this.removeDistantChapters(view);
    this.shownView = view;
    requestImages(view, textOffset);
    this.scheduleNeighbours();
  });

  constructor(private readonly viewport: HTMLElement) {}

  async handleMessage(message: HostMessage): Promise<void> {
    switch (message.type) {
      case 'setAppearance':
        return this.setAppearance(message);
      case 'addFaces':
        return addFaces(message.faces);
      case 'addChapter':
        return this.addChapter(message);
      case 'goTo':
        return this.goToTarget(message);
      case 'turnPage':
        return this.paginator.turnPage(message.direction);
      case 'setImage':
        return this.views.forEach((view) =>
          setImageSource(view, message, () => this.scheduleLayout(view)),
        );
      case 'setHighlights':
        this.highlights.set(message.chapterIndex, message.highlights);
        return this.views.get(message.chapterIndex)?.setHighlights(message.highlights);
      case 'setQuestion':
        return this.setQuestion(message);
      case 'clearSelection':
        return document.getSelection()?.removeAllRanges();
    }
  }

  /** Posts `ready` at the first size. A WebView that is hidden or not yet measured has none. */
  updatePageSize(): void {
    const { clientWidth: width, clientHeight: height } = this.viewport;
    const isUnchanged = width === this.pageSize?.width && height === this.pageSize.height;
    if (width === 0 || height === 0 || isUnchanged) return;
    if (!this.pageSize) postToHost({ type: 'ready' });
    this.pageSize = { width, height };
    this.updateLayoutStyle();
    // A neighbour of the old width can reach into the viewport.
    for (const view of this.views.values()) view.invalidateLayout();
    this.paginator.restoreAnchor();
  }

  /** Returns whether the style changed. */
  private updateLayoutStyle(): boolean {
    if (!this.pageSize || !this.appearance) return false;
    const layoutStyle = formatLayoutStyle(this.pageSize, this.appearance);
    if (layoutStyle === this.layoutStyle) return false;
    this.layoutStyle = layoutStyle;
    for (const view of this.views.values()) view.setLayoutStyle(layoutStyle);
    return true;
  }

  /** Batches the changes of one frame, such as several images, into one layout. */
  private scheduleLayout(view: ChapterView): void {
    view.invalidateLayout();
    if (view !== this.shownView) this.scheduleNeighbours();
    else this.scheduleRestore();
  }

  private scheduleRestore(): void {
    cancelAnimationFrame(this.layoutFrame);
    this.layoutFrame = requestAnimationFrame(() => this.paginator.restoreAnchor());
  }

  /** The first frame paints a partial layout, and the second lays out the rest of the chapter. */
  private scheduleFullLayout(): void {
    cancelAnimationFrame(this.layoutFrame);
    if (this.shownView) this.layoutFrame = requestAnimationFrame(() => this.scheduleRestore());
  }

  private getMaxPageLength(): number {
    const { pageSize, appearance } = this;
    return pageSize && appearance ? estimateMaxPageLength(pageSize, appearance) : Infinity;
  }

  private async setAppearance(message: HostMessageOf<'setAppearance'>): Promise<void> {
    const { font } = message.appearance;
    if (font !== this.appearance?.font) {
      for (const view of this.views.values()) await loadFaces(font, view.element);
    }
    this.appearance = message.appearance;
    applyColors(message);
    if (!this.updateLayoutStyle()) return;
    this.paginator.previewAnchor(this.getMaxPageLength());
    this.scheduleFullLayout();
  }

  private async addChapter(chapter: HostMessageOf<'addChapter'>): Promise<void> {
    const { chapterIndex } = chapter;
    if (this.views.has(chapterIndex)) return;
    const view = new ChapterView(this.viewport, chapter);
    view.setHighlights(this.highlights.get(chapterIndex) ?? []);
    view.setQuestion(this.questions.get(chapterIndex) ?? null);
    await this.loadFacesOf(view);
    view.setLayoutStyle(this.layoutStyle);
    this.views.set(chapterIndex, view);
    this.scheduleNeighbours();
  }

  private goToTarget(message: HostMessageOf<'goTo'>): void {
    const { chapterIndex, target, allowsPartialLayout } = message;
    const view = this.views.get(chapterIndex);
    if (!view) throw new Error(`goTo requires an addChapter for chapterIndex ${chapterIndex}.`);
    const isRange = typeof target === 'object';
    const maxPageLength = allowsPartialLayout ? this.getMaxPageLength() : Infinity;
    this.paginator.jumpTo(view, isRange ? target.start : target, maxPageLength);
    if (isRange) view.marks.emphasiseRange(target);
    if (allowsPartialLayout) this.scheduleFullLayout();
  }

  private async setQuestion({
    chapterIndex,
    question,
  }: HostMessageOf<'setQuestion'>): Promise<void> {
    if ((this.questions.get(chapterIndex) ?? null) === question) return;
    this.questions.set(chapterIndex, question);
    const view = this.views.get(chapterIndex);
    if (!view) return;
    view.setQuestion(question);
    await this.loadFacesOf(view);
    this.scheduleLayout(view);
  }

  private async loadFacesOf(view: ChapterView): Promise<void> {
    if (this.appearance) await loadFaces(this.appearance.font, view.element);
  }

  private removeDistantChapters(currentView: ChapterView): void {
    for (const [chapterIndex, view] of this.views) {
      if (Math.abs(chapterIndex - currentView.chapterIndex) <= 1) continue;
      view.dispose();
      this.views.delete(chapterIndex);
    }
  }

  private scheduleNeighbours(): void {
    window.clearTimeout(this.neighbourTimer);
    this.neighbourTimer = window.setTimeout(() => {
      this.paginator.prepareNeighbour('forward');
      this.paginator.prepareNeighbour('backward');
      for (const view of this.views.values()) requestImages(view, 0);
    }, NEIGHBOUR_DELAY_MS);
  }
}
