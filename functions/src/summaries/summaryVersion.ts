import { getRemainingRegenerationCount, type Summary } from '@contracts/summary';

import { fillTemplate } from '../llm/fillTemplate';
import regenerationInstructions from '../prompts/regeneration.md';
import type { RegenerationCounter } from './regeneration';

/** Makes a regeneration differ from its predecessor, also on a provider that does not sample. */
export function createRegenerationInstructions({ regenCountToday }: RegenerationCounter): string {
  return fillTemplate(regenerationInstructions, { versionNumber: regenCountToday + 1 });
}

export function createSummaryResponse<Result extends Summary>(summary: Result, timezone: string) {
  return {
    body: summary.body,
    model: summary.model,
    summary,
    remainingRegenerationCount: getRemainingRegenerationCount(summary, Date.now(), timezone),
  };
}
