import { answerGenres } from './answerGenres';
import { describeCharacters, judgeIdentities } from './describeCharacters';
import { mergeBlock, writeStorySoFar } from './recapPassages';
import { summariseChapter } from './summariseChapter';

export type Answer = Record<string, unknown>;

/** A prompt states its JSON Schema, so a field name that only one task has identifies the task. */
const ANSWER_FUNCTIONS_BY_FIELD: Record<string, (data: string, instructions: string) => Answer> = {
  characterNames: summariseChapter,
  briefSummary: mergeBlock,
  whereYouLeftOff: writeStorySoFar,
  aliases: describeCharacters,
  isSamePerson: judgeIdentities,
  genres: answerGenres,
};

export function computeAnswer(instructions: string, data: string): Answer {
  for (const [fieldName, compute] of Object.entries(ANSWER_FUNCTIONS_BY_FIELD)) {
    if (instructions.includes(`"${fieldName}":`)) return compute(data, instructions);
  }
  return { summary: data };
}
