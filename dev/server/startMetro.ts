import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { LOOPBACK_HOST, type Ports } from './ports';

const DEV_PROJECT_DIRECTORY = path.join(__dirname, '..');
const POLL_INTERVAL_MS = 250;

export interface MetroOptions {
  host: string;
  ports: Ports;
  aiProviderName: string;
  /** With a log file, Metro neither watches files nor reads the terminal. */
  logPath?: string;
}

function spawnExpo({ host, ports, aiProviderName, logPath }: MetroOptions) {
  const hostFlag = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const log = logPath ? openSync(logPath, 'w') : undefined;
  return spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', hostFlag, '--port', String(ports.metro)],
    {
      cwd: DEV_PROJECT_DIRECTORY,
      stdio: log === undefined ? 'inherit' : ['ignore', log, log],
      env: {
        ...process.env,
        ...(logPath && { CI: '1' }),
        NODE_ENV: 'development',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_AUTH_PORT: String(ports.auth),
        EXPO_PUBLIC_FIRESTORE_PORT: String(ports.firestore),
        EXPO_PUBLIC_FUNCTIONS_PORT: String(ports.functions),
        EXPO_PUBLIC_CATALOGUE_PORT: String(ports.catalogue),
        EXPO_PUBLIC_AI_PROVIDER_NAME: aiProviderName,
      },
    },
  );
}

/** Resolves once Metro serves the dev entry. */
export async function startMetro(options: MetroOptions) {
  const expo = spawnExpo(options);
  const exited = once(expo, 'close');

  const statusUrl = `http://${LOOPBACK_HOST}:${options.ports.metro}/status`;
  while (!(await fetch(statusUrl).catch(() => null))?.ok) {
    if (expo.exitCode !== null || expo.signalCode !== null) {
      throw new Error(`Metro exited at start. See ${options.logPath ?? 'its output above'}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }

  return {
    exited,
    async stop(): Promise<void> {
      expo.kill('SIGINT');
      await exited;
    },
  };
}
