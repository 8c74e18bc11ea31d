import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePorts } from '../../dev/emulators/findFreePorts';
import { DEV_PORTS, LOOPBACK_HOST } from '../../dev/server/ports';
import { startDevServers } from '../../dev/server/startDevServers';

/** Waits for Metro's first build, so that it counts against no test's timeout. */
async function buildBundle(previewUrl: string): Promise<void> {
  const html = await (await fetch(previewUrl)).text();
  const response = await fetch(previewUrl + /<script src="([^"]+)"/.exec(html)[1]);
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro failed to build the preview: ${body}`);
}

/**
 * Starts the dev servers on free ports and sets `PREVIEW_URL`, unless it already names a running
 * `npm run dev`. Returns a function that stops what was started.
 */
export async function providePreviewServers(): Promise<() => Promise<void>> {
  if (process.env.PREVIEW_URL) return async () => {};

  const ports = await findFreePorts(Object.keys(DEV_PORTS));
  const logDirectory = await mkdtemp(path.join(tmpdir(), 'hitherto-log-'));
  console.log(`\nPreview server logs: ${logDirectory}`);
  const { stop } = await startDevServers({
    host: LOOPBACK_HOST,
    ports,
    emulatorLogPath: path.join(logDirectory, 'emulators.log'),
    metroLogPath: path.join(logDirectory, 'metro.log'),
  });
  // The emulators have their own process group, which Ctrl-C does not reach.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => stop().then(() => process.exit(1)));
  }

  process.env.PREVIEW_URL = `http://${LOOPBACK_HOST}:${ports.metro}`;
  process.env.PREVIEW_LLM_PORT = String(ports.llm);
  await buildBundle(process.env.PREVIEW_URL).catch(async (error) => {
    await stop();
    throw error;
  });
  return stop;
}
