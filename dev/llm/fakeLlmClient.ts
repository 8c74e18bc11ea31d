import { setTimeout as sleep } from 'node:timers/promises';

import type { RecordedRequest } from './fakeLlmServer';
import type { RuleInput } from './modes';

const POLL_INTERVAL_MS = 25;

/** Controls the fake LLM server at `origin`. Every `match` is a substring of a prompt. */
export function createFakeLlmClient(origin: string) {
  async function sendCommand(method: string, path: string, body?: unknown) {
    const response = await fetch(`${origin}/control/${path}`, {
      method,
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
    return response.json();
  }

  function getRequests(match = ''): Promise<RecordedRequest[]> {
    return sendCommand('GET', `requests?match=${encodeURIComponent(match)}`);
  }

  return {
    getRequests,
    /** Replaces any rule with the same `match`. */
    async setRule(rule: RuleInput): Promise<void> {
      await sendCommand('POST', 'rules', rule);
    },
    async removeRule(match = ''): Promise<void> {
      await sendCommand('DELETE', `rules?match=${encodeURIComponent(match)}`);
    },
    async waitForRequests(match: string, requestCount = 1): Promise<void> {
      while ((await getRequests(match)).length < requestCount) await sleep(POLL_INTERVAL_MS);
    },
  };
}
