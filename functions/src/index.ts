import { deleteUserData } from './account/deleteUserData';
import { createEndpoint } from './http/createEndpoint';
import { generateInsights } from './insights/generateInsights';
import { llmFunctionOptions } from './llm/parameters';
import { generateChapterSummary } from './summaries/generateChapterSummary';
import { generateStorySoFar } from './summaries/generateStorySoFar';
import { computePersonality } from './personality/computePersonality';
import { synchronizeRecords } from './sync/synchronizeRecords';

export const summariseChapter = createEndpoint(
  'summariseChapter',
  generateChapterSummary,
  llmFunctionOptions,
);
export const storySoFar = createEndpoint('storySoFar', generateStorySoFar, llmFunctionOptions);
export const insights = createEndpoint('insights', generateInsights, llmFunctionOptions);
export const syncRecords = createEndpoint('syncRecords', synchronizeRecords);
// Firestore throttles a bulk delete to 500 documents a second at first, so the purge of a large
// account has to continue after the app's own timeout.
export const deleteMyData = createEndpoint('deleteMyData', deleteUserData, { timeoutSeconds: 540 });
export const personality = createEndpoint('personality', computePersonality, llmFunctionOptions);
