import { buildSync } from 'esbuild';

import { createBuildOptions, FUNCTIONS_DIRECTORY } from './buildOptions';

buildSync(createBuildOptions(FUNCTIONS_DIRECTORY));
