import { spawn } from 'node:child_process';
import { createWriteStream, existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { context as createBuildContext } from 'esbuild';

import { createBuildOptions } from '../../functions/scripts/buildOptions';
import { prepareProject, type EmulatorPorts, type LlmSettings } from './prepareProject';
import { PROJECT_ID } from './projectId';

export interface EmulatorOptions {
  host: string;
  ports: EmulatorPorts;
  llm: LlmSettings;
  /** Receives the output of the emulators and the functions. */
  logPath: string;
  /** Imported at start and exported by `stop`. Without it, the data is discarded. */
  dataDirectory?: string;
  /** Rebuilds and reloads the functions when a source or prompt file changes. */
  shouldWatch?: boolean;
}

export interface Emulators {
  /** Resolves when the Firebase CLI has exited, for any reason. */
  exited: Promise<void>;
  stop(): Promise<void>;
}

function getDataArguments(dataDirectory: string | undefined): string[] {
  if (!dataDirectory) return [];
  const hasExport = existsSync(path.join(dataDirectory, 'firebase-export-metadata.json'));
  return ['--export-on-exit', dataDirectory, ...(hasExport ? ['--import', dataDirectory] : [])];
}

function spawnFirebase(projectDirectory: string, dataDirectory: string | undefined) {
  const commandArguments = ['emulators:start', '--only', 'auth,firestore,functions'];
  return spawn(
    'firebase',
    [...commandArguments, '--project', PROJECT_ID, ...getDataArguments(dataDirectory)],
    {
      cwd: projectDirectory,
      stdio: ['ignore', 'pipe', 'pipe'],
      // Ctrl-C must reach the CLI once, through `stop`: a second SIGINT skips the export.
      detached: true,
      env: {
        ...process.env,
        // The CLI finds its hub through a file there, named after the project alone.
        TMPDIR: projectDirectory,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
}

/** Builds the functions and starts the Auth, Firestore and Functions emulators. */
export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const { host, ports, llm, logPath, dataDirectory, shouldWatch } = options;
  const { projectDirectory, functionsDirectory } = await prepareProject(host, ports, llm);
  const build = await createBuildContext(createBuildOptions(functionsDirectory));
  await build.rebuild();
  if (shouldWatch) await build.watch();

  const firebase = spawnFirebase(projectDirectory, dataDirectory);
  // A detached process would outlive a parent that exits without calling `stop`.
  process.once('exit', () => firebase.kill('SIGINT'));
  const exited = new Promise<void>((resolve) => firebase.once('close', () => resolve()));
  const log = createWriteStream(logPath);
  firebase.stdout.pipe(log, { end: false });
  firebase.stderr.pipe(log, { end: false });

  async function stop() {
    firebase.kill('SIGINT');
    await exited;
    log.end();
    await build.dispose();
    await rm(projectDirectory, { recursive: true, force: true });
  }

  try {
    await new Promise<void>((resolve, reject) => {
      firebase.once('error', reject);
      exited.then(() => reject(new Error(`The emulators exited at start. See ${logPath}.`)));
      createInterface(firebase.stdout).on('line', (line) => {
        if (line.includes('All emulators ready')) resolve();
        if (line.includes('Failed to load function definition')) {
          reject(new Error(`The functions failed to load. See ${logPath}.`));
        }
      });
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { exited, stop };
}
