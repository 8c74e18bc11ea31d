import { copyFile, mkdir, mkdtemp, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import firebaseConfig from '../../firebase.json';
import { LOOPBACK_HOST } from '../server/ports';
import { findFreePorts } from './findFreePorts';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

export interface LlmSettings {
  baseUrl: string;
  model: string;
  apiKey: string;
  tokenLimitField?: string;
}

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Only Auth and Functions listen on `host`: the app reaches nothing else directly. */
async function createEmulatorConfig(host: string, ports: EmulatorPorts) {
  const internalPorts = await findFreePorts(['websocket', 'hub', 'logging', 'eventarc', 'tasks']);
  return {
    auth: { host, port: ports.auth },
    functions: { host, port: ports.functions },
    firestore: {
      host: LOOPBACK_HOST,
      port: ports.firestore,
      websocketPort: internalPorts.websocket,
    },
    hub: { host: LOOPBACK_HOST, port: internalPorts.hub },
    logging: { host: LOOPBACK_HOST, port: internalPorts.logging },
    eventarc: { host: LOOPBACK_HOST, port: internalPorts.eventarc },
    tasks: { host: LOOPBACK_HOST, port: internalPorts.tasks },
    ui: { enabled: false },
  };
}

function writeEnvironmentFile(filePath: string, variables: Record<string, string>) {
  const lines = Object.entries(variables).map(
    ([name, text]) => `${name}=${JSON.stringify(text)}\n`,
  );
  return writeFile(filePath, lines.join(''));
}

/**
 * Creates a temporary Firebase project directory, so that concurrent emulator runs share no port,
 * bundle or parameter file, and no API key is written into the repository.
 */
export async function prepareProject(host: string, ports: EmulatorPorts, llm: LlmSettings) {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'hitherto-'));
  const functionsDirectory = path.join(projectDirectory, firebaseConfig.functions.source);
  await mkdir(functionsDirectory);

  const config = {
    ...firebaseConfig,
    firestore: { rules: path.join(ROOT_DIRECTORY, firebaseConfig.firestore.rules) },
    emulators: await createEmulatorConfig(host, ports),
  };
  await Promise.all([
    writeFile(path.join(projectDirectory, 'firebase.json'), JSON.stringify(config)),
    symlink(
      path.join(ROOT_DIRECTORY, 'node_modules'),
      path.join(projectDirectory, 'node_modules'),
      'junction',
    ),
    copyFile(
      path.join(ROOT_DIRECTORY, 'functions/package.json'),
      path.join(functionsDirectory, 'package.json'),
    ),
    // The emulator prompts for a missing parameter, and asks Secret Manager for a missing secret.
    writeEnvironmentFile(path.join(functionsDirectory, '.env.local'), {
      LLM_BASE_URL: llm.baseUrl,
      LLM_MODEL: llm.model,
      LLM_TOKEN_LIMIT_FIELD: llm.tokenLimitField ?? 'max_completion_tokens',
    }),
    writeEnvironmentFile(path.join(functionsDirectory, '.secret.local'), {
      LLM_API_KEY: llm.apiKey,
    }),
  ]);
  return { projectDirectory, functionsDirectory };
}
