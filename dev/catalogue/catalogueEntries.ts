import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import pLimit from 'p-limit';

import { parseEpub } from '@/epub/parseEpub';

import { buildSampleEpub } from '../samples/buildSampleEpub';
import { SAMPLE_BOOKS } from '../samples/sampleBooks';

const FIRST_EXTRA_BOOK_ID = 100;

export interface CatalogueEntry {
  id: number;
  title: string;
  author: string;
  language: string | null;
  epub: Uint8Array;
  cover: Uint8Array | undefined;
}

async function createEntry(id: number, fileName: string, epub: Uint8Array) {
  const { title, author, language, files, coverFileName } = await parseEpub(epub, { fileName });
  const cover = files.find(({ name }) => name === coverFileName)?.bytes;
  return { id, title, author, language, epub, cover };
}

export function loadSampleEntries(): Promise<CatalogueEntry[]> {
  return Promise.all(
    Object.values(SAMPLE_BOOKS).map(async (sample) =>
      createEntry(sample.id, sample.slug, await buildSampleEpub(sample)),
    ),
  );
}

/** A file that cannot be parsed is listed under its name, so that the app's rejection can be tried. */
export async function loadDirectoryEntries(directory: string): Promise<CatalogueEntry[]> {
  const fileNames = (await readdir(directory)).filter((name) => /\.epub$/i.test(name)).sort();
  return pLimit(1).map(fileNames, async (fileName, index) => {
    const id = FIRST_EXTRA_BOOK_ID + index;
    const epub = await readFile(path.join(directory, fileName));
    const unparsedEntry = {
      id,
      title: fileName,
      author: '',
      language: null,
      epub,
      cover: undefined,
    };
    return createEntry(id, fileName, epub).catch(() => unparsedEntry);
  });
}
