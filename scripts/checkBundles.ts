import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findBundleProblems } from './findBundleProblems';

const BUNDLES_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');

for (const platform of ['ios', 'android']) {
  const directory = path.join(BUNDLES_DIRECTORY, platform);
  const readOutput = (extension: string) => {
    const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
    if (!fileName) throw new Error(`${directory} has no ${extension} file.`);
    return readFileSync(path.join(directory, fileName), 'utf8');
  };

  const problems = findBundleProblems(readOutput('.js'), JSON.parse(readOutput('.map')).sources);
  problems.forEach((problem) => console.error(`${platform}: ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
  else console.log(`${platform}: the bundle has its styles and nothing from dev/.`);
}
