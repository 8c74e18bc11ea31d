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
export const deleteMyData = createEndpoint('deleteMyData', deleteUserData);
export const personality = createEndpoint('personality', computePersonality, llmFunctionOptions);
