import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { TEST_LOGINS } from '../auth/testLogins';
import { ANY_HOST, DEV_PORTS, LOOPBACK_HOST } from './ports';
import { readLlmSettings } from './readLlmSettings';
import { startDevServers } from './startDevServers';

const DATA_DIRECTORY = path.join(__dirname, '../.data');
const EMULATOR_LOG_PATH = path.join(DATA_DIRECTORY, 'emulators.log');

function printInstructions(isOpenToLan: boolean, modelName: string): void {
  const phoneInstruction = isOpenToLan
    ? 'scan the QR code above with Expo Go, on the same network'
    : 'restart with "npm run dev -- --lan", then scan the QR code with Expo Go';
  console.log(`
Hitherto is running. Ctrl-C stops everything.

  Browser preview  http://${LOOPBACK_HOST}:${DEV_PORTS.metro}
  Simulator        press i for iOS or a for Android
  Phone            ${phoneInstruction}
  Test logins      ${TEST_LOGINS.map(({ displayName }) => displayName).join(', ')}
  Summaries        ${modelName}
  Function log     ${path.relative(process.cwd(), EMULATOR_LOG_PATH)}
`);
}

/** Later signals are ignored too, so that a second Ctrl-C cannot interrupt the data export. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
}

async function runDevServers(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean', default: false }, books: { type: 'string' } },
  });
  const llm = readLlmSettings(process.env);
  const stopSignal = waitForStopSignal();
  await mkdir(DATA_DIRECTORY, { recursive: true });

  console.log('Starting the Firebase emulators and Metro…');
  const servers = await startDevServers({
    host: flags.lan ? ANY_HOST : LOOPBACK_HOST,
    ports: DEV_PORTS,
    llm,
    emulatorLogPath: EMULATOR_LOG_PATH,
    dataDirectory: path.join(DATA_DIRECTORY, 'emulators'),
    extraBooksDirectory: flags.books,
  });
  printInstructions(flags.lan, llm?.model ?? 'the fake LLM server');

  await Promise.race([stopSignal, servers.exited]);
  console.log('Saving emulator data and stopping…');
  await servers.stop();
}

runDevServers().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
