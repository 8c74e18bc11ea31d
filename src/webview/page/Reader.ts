import type { Appearance } from '@contracts/user';

import type { Highlight, HostMessage, HostMessageOf } from '../messages';
import { applyAppearance, applyPageSize } from './appearance';
import { ChapterView } from './ChapterView';
import { loadFaces, registerFont } from './fonts';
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
      case 'addChapter':
        return this.addChapter(message);
      case 'goTo':
        return this.goToTarget(message);
      case 'turnPage':
        return this.paginator.turnPage(message.direction);
      case 'setImage':
        return this.views.forEach((view) =>
          setImageSource(view, message, () => this.scheduleLayout([view])),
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

  updateLayout(): void {
    // A WebView that is hidden or not yet measured has no size, and so no pages.
    if (!this.appearance || window.innerWidth === 0 || window.innerHeight === 0) return;
    for (const view of this.views.values()) view.invalidateLayout();
    applyPageSize(this.appearance.fontSize);
    this.paginator.restoreAnchor();
  }

  /** Batches the changes of one frame, such as several images, into one layout. */
  private scheduleLayout(views: Iterable<ChapterView>): void {
    const changedViews = [...views];
    for (const view of changedViews) view.invalidateLayout();
    this.scheduleNeighbours();
    if (!this.shownView || !changedViews.includes(this.shownView)) return;
    cancelAnimationFrame(this.layoutFrame);
    this.layoutFrame = requestAnimationFrame(() => this.paginator.restoreAnchor());
  }

  private async setAppearance(message: HostMessageOf<'setAppearance'>): Promise<void> {
    const { font } = message.appearance;
    if (font !== this.appearance?.font) {
      registerFont(font, () => this.scheduleLayout(this.views.values()));
      if (this.shownView) await loadFaces(font, this.shownView.content);
    }
    this.appearance = message.appearance;
    applyAppearance(message);
    this.updateLayout();
  }

  private addChapter(chapter: HostMessageOf<'addChapter'>): void {
    const { chapterIndex } = chapter;
    if (this.views.has(chapterIndex)) return;
    const view = new ChapterView(this.viewport, chapter);
    view.setHighlights(this.highlights.get(chapterIndex) ?? []);
    view.setQuestion(this.questions.get(chapterIndex) ?? null);
    this.views.set(chapterIndex, view);
    this.scheduleNeighbours();
  }

  private async goToTarget({ chapterIndex, target }: HostMessageOf<'goTo'>): Promise<void> {
    const view = this.views.get(chapterIndex);
    if (!view) throw new Error(`goTo requires an addChapter for chapterIndex ${chapterIndex}.`);
    if (this.appearance) await loadFaces(this.appearance.font, view.content);
    const isRange = typeof target === 'object';
    this.paginator.jumpTo(view, isRange ? target.start : target);
    if (isRange) view.marks.emphasiseRange(target);
  }

  private setQuestion({ chapterIndex, question }: HostMessageOf<'setQuestion'>): void {
    if ((this.questions.get(chapterIndex) ?? null) === question) return;
    this.questions.set(chapterIndex, question);
    const view = this.views.get(chapterIndex);
    view?.setQuestion(question);
    if (view) this.scheduleLayout([view]);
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
