import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { checkBook, manifestEntrySchema } from './corpus/checkBook';

const manifestSchema = z.array(manifestEntrySchema);

async function testCorpus(): Promise<void> {
  const [directoryArgument] = process.argv.slice(2);
  if (!directoryArgument) throw new Error('Usage: npm run test:corpus -- DIRECTORY');
  const directory = path.resolve(process.env.INIT_CWD ?? '.', directoryArgument);
  const manifest = manifestSchema.parse(
    JSON.parse(await readFile(path.join(directory, 'manifest.json'), 'utf8')),
  );

  let passedCount = 0;
  for (const entry of manifest) {
    const bytes = new Uint8Array(await readFile(path.join(directory, entry.file)));
    const { bodyChapterCount, failures, notes } = await checkBook(bytes, entry).catch(
      (error: Error) => ({
        bodyChapterCount: 0,
        failures: [`Import failed: ${error.message}`],
        notes: [],
      }),
    );
    if (failures.length === 0) passedCount++;
    console.log(
      `${failures.length === 0 ? 'PASS' : 'FAIL'} ${entry.file} (body chapters: ${bodyChapterCount})`,
    );
    for (const message of [...failures, ...notes]) console.log(`     ${message}`);
  }
  console.log(`${passedCount} of ${manifest.length} books passed.`);
  if (passedCount < manifest.length) process.exitCode = 1;
}

testCorpus().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
