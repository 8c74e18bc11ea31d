import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Chapter } from '@contracts/chapter';

import { createAnnotation, type AnnotationFields } from '@/features/annotations/annotationRecords';
import { getBodyChapters } from '@/features/books/progress';
import { useDailyQuestion } from '@/features/reflection/useDailyQuestion';
import { useAccount } from '@/storage/AccountContext';

import type { ReaderController } from '../navigation/readerController';
import { findLastPassage } from './passage';

/** Keeps today's question on the page. Returns a function that builds its answer. */
export function useChapterQuestion(
  controller: ReaderController,
  bookId: string,
  chapters: Chapter[],
): () => AnnotationFields | null {
  const account = useAccount();
  const { page, isVisiting, pageLoadCount } = useStore(controller.store);
  // The last chapter ends with the closing screen, which has a question of its own.
  const chapter = getBodyChapters(chapters)
    .slice(0, -1)
    .find(({ index }) => index === page?.content.index && !isVisiting);
  const dailyQuestion = useDailyQuestion(bookId, chapters, chapter, page?.isChapterEnd ?? false);
  const { chapterIndex, question = null } = dailyQuestion ?? {};

  useEffect(() => {
    if (chapterIndex === undefined || question === null) return;
    controller.postMessage({ type: 'setQuestion', chapterIndex, question });
    return () => controller.postMessage({ type: 'setQuestion', chapterIndex, question: null });
  }, [controller, chapterIndex, question, pageLoadCount]);

  return () =>
    page &&
    createAnnotation(account, findLastPassage(chapters, page.content), { kind: 'note', question });
}
