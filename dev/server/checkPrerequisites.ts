import { spawnSync } from 'node:child_process';

import { isPortFree } from '../emulators/findFreePorts';

const REQUIRED_PROGRAMS = [
  {
    command: 'java',
    versionFlag: '-version',
    installInstruction: 'Install a JDK, version 17 or later',
  },
  {
    command: 'firebase',
    versionFlag: '--version',
    installInstruction: 'Run "npm install -g firebase-tools@14"',
  },
];

export function assertProgramsInstalled(): void {
  for (const { command, versionFlag, installInstruction } of REQUIRED_PROGRAMS) {
    // macOS ships a `java` stub that exits with an error when no JDK is installed.
    if (spawnSync(command, [versionFlag], { stdio: 'ignore' }).status !== 0) {
      throw new Error(`The Firebase emulators need "${command}" on PATH. ${installInstruction}.`);
    }
  }
}

export async function assertPortsFree(host: string, ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(host, port))) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that listens on it.`);
    }
  }
}
