import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePorts } from '../../dev/emulators/findFreePorts';
import { PROJECT_ID } from '../../dev/emulators/projectId';
import { startEmulators } from '../../dev/emulators/startEmulators';
import { startFakeLlmServer } from '../../dev/llm/fakeLlmServer';
import { LOOPBACK_HOST } from '../../dev/server/ports';

declare global {
  /** Jest passes state from `globalSetup` to `globalTeardown` only through a global. */
  var stopTestServers: () => Promise<unknown>;
}

/** Starts the emulators and the fake LLM server on free ports. Tests find them in `process.env`. */
export default async function startTestServers() {
  const llmServer = await startFakeLlmServer({ port: 0 });
  const ports = await findFreePorts(['auth', 'firestore', 'functions']);
  const logPath = path.join(await mkdtemp(path.join(tmpdir(), 'hitherto-log-')), 'emulators.log');
  const emulators = await startEmulators({
    host: LOOPBACK_HOST,
    ports,
    llm: llmServer.settings,
    logPath,
  });

  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FUNCTIONS_BASE_URL: `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/us-central1`,
    FAKE_LLM_ORIGIN: llmServer.origin,
    EMULATOR_LOG_PATH: logPath,
  });
  console.log(`\nEmulator log: ${logPath}`);

  globalThis.stopTestServers = () => Promise.all([emulators.stop(), llmServer.close()]);
  // The emulators have their own process group, which Ctrl-C does not reach.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => globalThis.stopTestServers().then(() => process.exit(1)));
  }
}
