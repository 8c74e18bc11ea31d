import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import { createReply, FAKE_MODEL_NAME, type Reply } from './createReply';
import { ruleSchema, type Rule } from './modes';

const MAX_RECORDED_REQUEST_COUNT = 5_000;
const DEFAULT_RULE = ruleSchema.parse({});

const chatRequestSchema = z.looseObject({
  model: z.string(),
  messages: z.array(z.object({ role: z.string(), content: z.string() })),
});
type ChatRequest = z.infer<typeof chatRequestSchema>;

export interface RecordedRequest {
  /** The content of all messages. */
  prompt: string;
  /** The content of the user messages, which hold the book's text. */
  data: string;
  body: ChatRequest;
}

function joinMessages({ messages }: ChatRequest, role: string): string {
  return messages
    .filter((message) => message.role === role)
    .map(({ content }) => content)
    .join('\n');
}

function createRequestHandler() {
  /** A Map keeps insertion order, so the last matching entry is the newest rule. */
  const rulesByMatch = new Map<string, Rule>();
  const ruleRemovals = new EventEmitter().setMaxListeners(0);
  const recordedRequests: RecordedRequest[] = [];

  function takeRule(prompt: string): Rule {
    const rule = [...rulesByMatch.values()].findLast(
      ({ match, requestCount }) => requestCount !== 0 && prompt.includes(match),
    );
    if (rule?.requestCount) rule.requestCount -= 1;
    return rule ?? DEFAULT_RULE;
  }

  function removeRule(match: string): void {
    rulesByMatch.delete(match);
    ruleRemovals.emit(`removed:${match}`);
  }

  async function completeChat(body: ChatRequest): Promise<Reply> {
    const instructions = joinMessages(body, 'system');
    const data = joinMessages(body, 'user');
    const prompt = `${instructions}\n${data}`;
    recordedRequests.push({ prompt, data, body });
    if (recordedRequests.length > MAX_RECORDED_REQUEST_COUNT) recordedRequests.shift();

    const rule = takeRule(prompt);
    if (rule.isHeld) await once(ruleRemovals, `removed:${rule.match}`);
    await sleep(rule.delayMs, undefined, { ref: false });
    return createReply(instructions, data, rule);
  }

  return async function handleRequest(request: IncomingMessage): Promise<Reply> {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    const match = searchParams.get('match') ?? '';

    switch (`${request.method} ${pathname}`) {
      case 'POST /v1/chat/completions':
        return completeChat(chatRequestSchema.parse(await json(request)));
      case 'POST /control/rules': {
        const rule = ruleSchema.parse(await json(request));
        removeRule(rule.match);
        rulesByMatch.set(rule.match, rule);
        return { status: 200, body: rule };
      }
      case 'DELETE /control/rules':
        removeRule(match);
        return { status: 200, body: {} };
      case 'GET /control/requests':
        return {
          status: 200,
          body: recordedRequests.filter(({ prompt }) => prompt.includes(match)),
        };
      default:
        return { status: 404, body: { error: { message: `No route for ${pathname}.` } } };
    }
  };
}

/** Listens on loopback only, since the functions are its only client. Port 0 picks a free port. */
export async function startFakeLlmServer({ port }: { port: number }) {
  const handleRequest = createRequestHandler();
  const server = createServer(async (request, response) => {
    const { status, headers, body } = await handleRequest(request).catch(
      (error: unknown): Reply => ({ status: 400, body: { error: { message: String(error) } } }),
    );
    response.writeHead(status, { 'Content-Type': 'application/json', ...headers });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    origin,
    settings: { baseUrl: `${origin}/v1`, model: FAKE_MODEL_NAME, apiKey: 'unused' },
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
