import type { Annotation } from '@contracts/annotation';

import type { ChapterContent, OpenedBook } from '@/epub/types';
import type { Highlight, HostMessage } from '@/webview/messages';

import type { Destination } from './destination';

interface PageHostOptions {
  getOpenedBook(): Promise<OpenedBook>;
  getAnnotations(): readonly Annotation[];
  postMessage(message: HostMessage): void;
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

/** Supplies the WebView's page with chapters, their highlights and their images. */
export function createPageHost({ getOpenedBook, getAnnotations, postMessage }: PageHostOptions) {
  const contents = new Map<number, ChapterContent>();
  const sentChapterIndexes = new Set<number>();
  let latestDestination: Destination | undefined;

  function sendHighlights(content: ChapterContent): void {
    const highlights = listHighlights(content, getAnnotations());
    postMessage({ type: 'setHighlights', chapterIndex: content.index, highlights });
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

  return {
    loadContent,
    sendChapter,
    getContent: (chapterIndex: number) => contents.get(chapterIndex),

    /** A new page holds no chapters. */
    resetPage: () => sentChapterIndexes.clear(),

    async showDestination(destination: Destination): Promise<void> {
      latestDestination = destination;
      const content = await sendChapter(destination.chapterIndex);
      if (destination !== latestDestination) return;
      postMessage({
        type: 'goTo',
        chapterIndex: content.index,
        target: destination.getTarget(content),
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

    refreshHighlights(): void {
      for (const content of contents.values()) {
        if (sentChapterIndexes.has(content.index)) sendHighlights(content);
      }
    },

    async sendImages(imagePaths: string[]): Promise<void> {
      const openedBook = await getOpenedBook();
      for (const imagePath of imagePaths) {
        // An unreadable image must not keep the reader from the text around it.
        const dataUri = await openedBook.loadImage(imagePath).catch(() => null);
        postMessage({ type: 'setImage', imagePath, dataUri });
      }
    },
  };
}
