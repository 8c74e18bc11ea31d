import type { Annotation } from '@contracts/annotation';
import type { Appearance } from '@contracts/user';

import type { ChapterContent, OpenedBook } from '@/epub/types';
import type { ReaderWebViewHandle } from '@/services/services';
import { hostMessageSchema, type Face, type Highlight, type HostMessage } from '@/webview/messages';
import { selectFaces } from '@/webview/selectFaces';

import { createAppearanceMessage } from '../createAppearanceMessage';
import type { Destination } from './destination';
import { hasMostlyPictures } from './page';

interface PageHostOptions {
  getOpenedBook(): Promise<OpenedBook>;
  getAnnotations(): readonly Annotation[];
}

function listHighlights(content: ChapterContent, annotations: readonly Annotation[]): Highlight[] {
  return annotations
    .filter((annotation) => annotation.chapterIndex === content.index)
    .sort((first, second) => first.createdAt - second.createdAt)
    .flatMap(({ id, cfiRange, color, kind, noteBody }) => {
      const range = content.convertCfiToRange(cfiRange);
      return range ? [{ id, range, color, hasNote: kind === 'note' || noteBody !== null }] : [];
    });
}

/** Supplies the WebView's page with its appearance, chapters, fonts, highlights and images. */
export function createPageHost({ getOpenedBook, getAnnotations }: PageHostOptions) {
  const contents = new Map<number, ChapterContent>();
  const sentChapterIndexes = new Set<number>();
  const sentFaces = new Set<Face>();
  let appearance: Appearance | undefined;
  let latestDestination: Destination | undefined;
  let webView: ReaderWebViewHandle | null = null;
  let hasPageStarted = false;

  function postMessage(message: HostMessage): void {
    if (!hasPageStarted) return;
    const { error } = hostMessageSchema.safeParse(message);
    if (error) console.error(error);
    else webView?.postMessage(JSON.stringify(message));
  }

  function sendHighlights(content: ChapterContent): void {
    const highlights = listHighlights(content, getAnnotations());
    postMessage({ type: 'setHighlights', chapterIndex: content.index, highlights });
  }

  function sendFaces(content: ChapterContent): void {
    if (!appearance || !hasPageStarted) return;
    const faces = selectFaces(appearance.font, content.text).filter((face) => !sentFaces.has(face));
    for (const face of faces) sentFaces.add(face);
    if (faces.length > 0) postMessage({ type: 'addFaces', faces });
  }

  async function loadContent(chapterIndex: number): Promise<ChapterContent> {
    const content =
      contents.get(chapterIndex) ?? (await (await getOpenedBook()).loadChapter(chapterIndex));
    contents.set(chapterIndex, content);
    return content;
  }

  async function sendChapter(chapterIndex: number): Promise<ChapterContent> {
    const { pageProgression } = await getOpenedBook();
    const content = await loadContent(chapterIndex);
    if (!sentChapterIndexes.has(chapterIndex)) {
      sentChapterIndexes.add(chapterIndex);
      sendFaces(content);
      const { html, css, language, direction, writingMode } = content;
      postMessage({
        type: 'addChapter',
        chapterIndex,
        html,
        css,
        language,
        direction,
        writingMode,
        pageProgression,
      });
      sendHighlights(content);
    }
    return content;
  }

  function resendChapter(chapterIndex: number): Promise<ChapterContent> {
    sentChapterIndexes.delete(chapterIndex);
    return sendChapter(chapterIndex);
  }

  return {
    postMessage,
    sendChapter,
    resendChapter,
    getContent: (chapterIndex: number) => contents.get(chapterIndex),
    isDestination: (chapterIndex: number) => chapterIndex === latestDestination?.chapterIndex,

    attachWebView(handle: ReaderWebViewHandle | null): void {
      webView = handle;
    },

    /** Called when a page has started. It holds no appearance, faces or chapters. */
    resetPage(): void {
      hasPageStarted = true;
      sentChapterIndexes.clear();
      sentFaces.clear();
      if (appearance) postMessage(createAppearanceMessage(appearance));
    },

    setAppearance(newAppearance: Appearance): void {
      const isNewFont = newAppearance.font !== appearance?.font;
      appearance = newAppearance;
      if (isNewFont) contents.forEach(sendFaces);
      postMessage(createAppearanceMessage(appearance));
    },

    async showDestination(destination: Destination): Promise<void> {
      // A copy, so that of two requests for one destination only the later is answered.
      const request = { ...destination };
      latestDestination = request;
      await loadContent(destination.chapterIndex);
      if (request !== latestDestination) return;
      // An earlier jump that is still on its way can make the page drop this chapter.
      const content = await resendChapter(destination.chapterIndex);
      postMessage({
        type: 'goTo',
        chapterIndex: content.index,
        target: destination.getTarget(content),
        // Progress in a picture chapter is measured against its exact page count.
        allowsPartialLayout: !hasMostlyPictures(content),
      });
    },

    /** Mirrors the page, which keeps only the current chapter and its neighbours. */
    dropDistantChapters(currentIndex: number): void {
      for (const chapterIndex of contents.keys()) {
        if (Math.abs(chapterIndex - currentIndex) <= 1) continue;
        sentChapterIndexes.delete(chapterIndex);
        if (chapterIndex !== latestDestination?.chapterIndex) contents.delete(chapterIndex);
      }
    },

    refreshHighlights: () => contents.forEach(sendHighlights),

    async sendImages(imagePaths: string[]): Promise<void> {
      const openedBook = await getOpenedBook();
      for (const imagePath of imagePaths) {
        // A comic has hundreds of images, and encoding them would slow the next screen.
        if (!webView) return;
        // An unreadable image must not keep the reader from the text around it.
        const dataUri = await openedBook.loadImage(imagePath).catch(() => null);
        postMessage({ type: 'setImage', imagePath, dataUri });
      }
    },
  };
}
