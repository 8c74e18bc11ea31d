import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { EpubError, getUserMessage } from '@/epub/EpubError';
import { assertFileSize } from '@/epub/limits';
import { openParsedEpub } from '@/epub/openParsedEpub';
import { parseEpub } from '@/epub/parseEpub';

async function inspectEpub(): Promise<string> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { text: { type: 'string' } },
  });
  const [file] = positionals;
  if (!file || positionals.length > 1)
    throw new Error('Usage: npm run --silent inspect:epub -- FILE [--text INDEX]');

  // npm runs scripts in the project's root, and records the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', file);
  assertFileSize((await stat(filePath)).size);
  const epub = await parseEpub(new Uint8Array(await readFile(filePath)), {
    fileName: path.basename(filePath),
  });

  if (values.text === undefined) {
    const chapters = epub.chapters.map(({ index, title, kind, wordCount }) => ({
      index,
      title,
      kind,
      wordCount,
    }));
    const { title, author, coverFileName } = epub;
    return JSON.stringify({ title, author, hasCover: coverFileName !== null, chapters }, null, 2);
  }
  if (!/^\d+$/.test(values.text) || Number(values.text) >= epub.chapters.length) {
    throw new Error(
      `--text must be an index from 0 to ${epub.chapters.length - 1}, not "${values.text}"`,
    );
  }
  const book = await openParsedEpub(epub);
  return (await book.loadSummaryText(Number(values.text))).text;
}

inspectEpub().then(console.log, (error: Error) => {
  console.error(error instanceof EpubError ? getUserMessage(error) : error.message);
  process.exitCode = 1;
});
