import { useEffect } from 'react';
import { z } from 'zod';

import type { Chapter } from '@contracts/chapter';

import { useToday } from '@/features/stats/useToday';
import { useAccount } from '@/storage/AccountContext';
import type { DeviceValue } from '@/storage/deviceValues';
import { useDeviceValue, usePreferences, useRecords } from '@/storage/hooks';

import { selectQuestion } from './questions';

const LAST_SHOWN_QUESTION: DeviceValue<{ dayNumber: number; chapterId: string } | null> = {
  name: 'lastShownQuestion',
  schema: z.object({ dayNumber: z.number(), chapterId: z.string() }).nullable(),
  defaultValue: null,
};

/**
 * The question to show below `chapter`, or null. The first chapter whose last page the reader sees
 * takes the day's question, and keeps it until it is answered.
 */
export function useDailyQuestion(
  chapter: Chapter | undefined,
  isLastPageVisible: boolean,
): string | null {
  const annotations = useRecords(useAccount().storage.annotations);
  const { showsReflectionQuestions } = usePreferences();
  const [lastShown, setLastShown] = useDeviceValue(LAST_SHOWN_QUESTION);
  const dayNumber = useToday();
  const question = selectQuestion(dayNumber);

  const isAvailable =
    showsReflectionQuestions &&
    chapter !== undefined &&
    (lastShown?.dayNumber !== dayNumber || lastShown.chapterId === chapter.id) &&
    !annotations.some(
      (annotation) =>
        annotation.question === question &&
        annotation.bookId === chapter.bookId &&
        annotation.chapterIndex === chapter.index,
    );

  const shownChapterId = isAvailable && isLastPageVisible ? chapter.id : null;
  useEffect(() => {
    if (shownChapterId !== null) void setLastShown({ dayNumber, chapterId: shownChapterId });
  }, [shownChapterId, dayNumber, setLastShown]);

  return isAvailable ? question : null;
}
