import { openBook } from './openBook';
import type { OpenedBook, ParsedEpub } from './types';

/** Opens a book from the files that `parseEpub` holds in memory. */
export function openParsedEpub({
  files,
  chapters,
}: Pick<ParsedEpub, 'files' | 'chapters'>): Promise<OpenedBook> {
  const bytesByName = new Map(files.map((file) => [file.name, file.bytes]));
  return openBook({
    chapters,
    async readFile(name) {
      const bytes = bytesByName.get(name);
      if (!bytes) throw new Error(`No book file has the name "${name}"`);
      return bytes;
    },
  });
}
