import { useEffect } from 'react';
import { z } from 'zod';

import type { Chapter } from '@contracts/chapter';

import { useToday } from '@/features/stats/useToday';
import { useAccount } from '@/storage/AccountContext';
import type { DeviceValue } from '@/storage/deviceValues';
import { useBookRecords, useDeviceValue, usePreferences } from '@/storage/hooks';

import { selectQuestion } from './questions';

const LAST_SHOWN_QUESTION: DeviceValue<{ dayNumber: number; chapterId: string } | null> = {
  name: 'lastShownQuestion',
  schema: z.object({ dayNumber: z.number(), chapterId: z.string() }).nullable(),
  defaultValue: null,
};

/**
 * Today's question and the one of `chapters` that it belongs below, or null. It follows
 * `currentChapter` until the reader sees a last page, and then stays there until it is answered.
 */
export function useDailyQuestion(
  bookId: string,
  chapters: Chapter[],
  currentChapter: Chapter | undefined,
  isLastPageVisible: boolean,
): { chapterIndex: number; question: string } | null {
  const annotations = useBookRecords(useAccount().storage.annotations, bookId);
  const { showsReflectionQuestions } = usePreferences();
  const [lastShown, setLastShown] = useDeviceValue(LAST_SHOWN_QUESTION);
  const dayNumber = useToday();
  const question = selectQuestion(dayNumber);

  const wasShownToday = lastShown?.dayNumber === dayNumber;
  const chapter = wasShownToday
    ? chapters.find(({ id }) => id === lastShown.chapterId)
    : currentChapter;
  const isAnswered = annotations?.some(
    (annotation) => annotation.question === question && annotation.chapterIndex === chapter?.index,
  );
  const isAvailable = showsReflectionQuestions && chapter !== undefined && !isAnswered;

  const shownChapterId = isAvailable && isLastPageVisible && !wasShownToday ? chapter.id : null;
  useEffect(() => {
    if (shownChapterId !== null) void setLastShown({ dayNumber, chapterId: shownChapterId });
  }, [shownChapterId, dayNumber, setLastShown]);

  return isAvailable ? { chapterIndex: chapter.index, question } : null;
}
