import { computeAnswer, type Answer } from './answers/computeAnswer';
import { INSERTED_NAME, type Mode, type Rule } from './modes';

export const FAKE_MODEL_NAME = 'fake-extractive';

export interface Reply {
  status: number;
  headers?: Record<string, string>;
  body: unknown;
}

const HTTP_STATUS_BY_MODE: Partial<Record<Mode, number>> = {
  http401: 401,
  http429: 429,
  http500: 500,
};
const PROSE_FIELD_NAMES = ['summary', 'body', 'description'];

function serialiseAnswer(answer: Answer, changeProse = (prose: string) => prose): string {
  return JSON.stringify(answer, (fieldName, value) =>
    PROSE_FIELD_NAMES.includes(fieldName) ? changeProse(value) : value,
  );
}

function createChoice(mode: Mode, answer: Answer) {
  const createMessageChoice = (content: string | null, finishReason = 'stop') => ({
    message: { role: 'assistant', content },
    finish_reason: finishReason,
  });

  switch (mode) {
    case 'fenced':
      return createMessageChoice(`\`\`\`json\n${serialiseAnswer(answer)}\n\`\`\``);
    case 'reasoning':
      return createMessageChoice(
        `<think>Start with {"summary": ...}</think>${serialiseAnswer(answer)}`,
      );
    case 'refusal':
      return {
        message: { role: 'assistant', content: null, refusal: 'I cannot help with that.' },
        finish_reason: 'stop',
      };
    case 'contentFilter':
      return { finish_reason: 'content_filter' };
    case 'empty':
      return createMessageChoice('');
    case 'malformed':
      return createMessageChoice(serialiseAnswer(answer).replaceAll('"', ''));
    case 'truncated':
      return createMessageChoice(serialiseAnswer(answer).slice(0, 60), 'length');
    case 'insertName':
      return createMessageChoice(
        serialiseAnswer(answer, (prose) => `${prose} ${INSERTED_NAME} arrives later.`),
      );
    case 'overlong':
      return createMessageChoice(serialiseAnswer(answer, (prose) => `${prose} `.repeat(200)));
    default:
      return createMessageChoice(serialiseAnswer(answer));
  }
}

export function createReply(instructions: string, data: string, rule: Rule): Reply {
  if (rule.mode === 'promptFilter')
    return { status: 400, body: { error: { code: 'content_filter' } } };

  const errorStatus = HTTP_STATUS_BY_MODE[rule.mode];
  if (errorStatus) {
    const { retryAfterSeconds } = rule;
    return {
      status: errorStatus,
      headers: retryAfterSeconds === undefined ? {} : { 'Retry-After': String(retryAfterSeconds) },
      body: { error: { message: `Simulated HTTP ${errorStatus}.` } },
    };
  }

  const answer = { ...computeAnswer(instructions, data), ...rule.overrides };
  const choice = { index: 0, ...createChoice(rule.mode, answer) };
  return {
    status: 200,
    body: { object: 'chat.completion', model: FAKE_MODEL_NAME, choices: [choice] },
  };
}
