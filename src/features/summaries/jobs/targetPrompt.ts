import { getChapterLabel } from '../planning/chapterLabels';
import { formatReadCount } from '../planning/coverage';
import type { SummaryPlan, Target } from '../planning/summaryPlan';

export interface TargetPrompt {
  title: string;
  message: string;
  /** Absent when there is nothing to generate. */
  actionLabel?: string;
}

const WORDING = {
  story: {
    title: 'Pick up where you left off',
    offer: 'A recap of the story, where you left off and what’s still open',
    subject: 'your recap',
    startLabel: 'Catch me up',
  },
  insights: {
    title: 'Who’s who, and how it feels',
    offer: 'The people who drive the story and the mood of each chapter',
    subject: 'its characters and vibes',
    startLabel: 'Show insights',
  },
};

/** What to tell the reader while no job runs for `target`. Null when there is nothing to do. */
export function describeTargetPrompt(
  plan: SummaryPlan,
  target: Target,
  isAiDeclined: boolean,
): TargetPrompt | null {
  const { title, offer, subject, startLabel } = WORDING[target];
  const status = plan.statuses[target];
  if (status === 'current') return null;

  if (plan.uptoChapter === null) {
    if (status === 'stale') return null;
    const chapter =
      plan.heldBackIndex === null
        ? 'a chapter of this book'
        : getChapterLabel(plan.bodyChapters, plan.heldBackIndex);
    return { title: 'Nothing read yet', message: `Finish ${chapter} to see ${subject} here.` };
  }
  if (isAiDeclined) {
    return {
      title: 'AI is switched off',
      message: 'AI is switched off, so nothing from your books is sent to it.',
      actionLabel: 'Switch on AI',
    };
  }
  if (status === 'stale') {
    return { title, message: 'This is behind your reading.', actionLabel: 'Bring up to date' };
  }
  if (status === 'hidden') {
    return {
      title: 'Hidden to avoid spoilers',
      message: 'The last version covered a chapter that no longer counts as read, so it’s hidden.',
      actionLabel: 'Bring up to date',
    };
  }
  const chapterCount = formatReadCount(plan.sendableIndexes.length);
  return {
    title,
    message: `${offer}, from the ${chapterCount} you’ve read.`,
    actionLabel: startLabel,
  };
}
