import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 45_000;

/** Polls an asynchronous condition, which Playwright's `waitForFunction` would not repeat. */
export async function waitUntil(condition: () => Promise<boolean>): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Still false after ${TIMEOUT_MS} ms: ${condition}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
