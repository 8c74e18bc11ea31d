import type { ReactElement } from 'react';

import type { Chapter } from '@contracts/chapter';
import type { Insight } from '@contracts/insight';

export interface InsightTabProps {
  insight: Insight;
  bodyChapters: Chapter[];
  /** The state of a refresh. It scrolls with the tab's content. */
  header: ReactElement | null;
  footer: ReactElement;
}
