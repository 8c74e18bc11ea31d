import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import manifest from '../package.json';

export const FUNCTIONS_DIRECTORY = path.join(__dirname, '..');

/** Bundles contracts and prompts; Cloud Functions installs the manifest's dependencies itself. */
export function createBuildOptions(outputDirectory: string): BuildOptions {
  return {
    entryPoints: [path.join(FUNCTIONS_DIRECTORY, 'src/index.ts')],
    outfile: path.join(outputDirectory, manifest.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    loader: { '.md': 'text' },
  };
}
