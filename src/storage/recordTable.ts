import type { AnyRecord, CollectionName } from '@contracts/collections';

import type { Namespace } from './namespace';
import { parsePage, serializePage, type StoredEntry } from './pageFormat';
import type { WriteQueue } from './writeQueue';

/** Bounds the validation work between two asynchronous reads, so that loading is no long task. */
const RECORDS_PER_READ = 200;

export interface TableLayout {
  name: CollectionName;
  /** Records per key. A change rewrites one page. */
  pageSize: number;
  /** Whether each book has its own directory, which is read on demand. */
  isLoadedPerBook: boolean;
}

export interface TableContext {
  namespace: Namespace;
  writeQueue: WriteQueue;
  quarantineLines(key: string, lines: string[]): void;
}

interface Page {
  key: string;
  entries: Map<string, StoredEntry>;
}

function getPageIndex(key: string): number {
  return Number(key.slice(key.lastIndexOf('/') + 1));
}

export type RecordTable = ReturnType<typeof createRecordTable>;

/** Maps the records of one collection to pages in the key-value store. */
export function createRecordTable(
  { name, pageSize, isLoadedPerBook }: TableLayout,
  { namespace, writeQueue, quarantineLines }: TableContext,
) {
  const pagesByDirectory = new Map<string, Page[]>();
  const pageByRecordId = new Map<string, Page>();
  const loadsByDirectory = new Map<string, Promise<void>>();

  const getDirectory = (bookId?: string) => (isLoadedPerBook ? `${name}/${bookId}` : name);
  const getPages = (bookId?: string) => pagesByDirectory.get(getDirectory(bookId));

  function savePage({ key, entries }: Page): void {
    void writeQueue.enqueueWrite(key, () =>
      entries.size > 0 ? serializePage([...entries.values()]) : null,
    );
  }

  function readPage(key: string, text: string): Page {
    const { entries, damagedLines } = parsePage(name, text);
    const page = { key, entries: new Map(entries.map((entry) => [entry.record.id, entry])) };
    if (damagedLines.length > 0) {
      quarantineLines(key, damagedLines);
      savePage(page);
    }
    return page;
  }

  async function readDirectory(directory: string): Promise<Page[]> {
    const keys = namespace.listKeys(directory).sort((a, b) => getPageIndex(a) - getPageIndex(b));
    const pages: Page[] = [];
    while (keys.length > 0) {
      const values = await namespace.readValues(keys.splice(0, RECORDS_PER_READ / pageSize));
      pages.push(...values.map(([key, text]) => readPage(key, text)));
    }
    return pages;
  }

  function setPages(directory: string, pages: Page[]): void {
    pagesByDirectory.set(directory, pages);
    for (const page of pages) page.entries.forEach((_, id) => pageByRecordId.set(id, page));
  }

  function findPageWithSpace({ id, bookId }: AnyRecord): Page {
    const pages = getPages(bookId);
    if (!pages) throw new Error(`Record ${id} was set before ${getDirectory(bookId)} was loaded.`);
    const pageWithSpace = pages.find((page) => page.entries.size < pageSize);
    if (pageWithSpace) return pageWithSpace;

    const lastPage = pages.at(-1);
    const key = `${getDirectory(bookId)}/${lastPage ? getPageIndex(lastPage.key) + 1 : 0}`;
    const page: Page = { key, entries: new Map() };
    pages.push(page);
    return page;
  }

  return {
    isLoaded: (bookId?: string) => getPages(bookId) !== undefined,

    load(bookId?: string): Promise<void> {
      const directory = getDirectory(bookId);
      const load =
        loadsByDirectory.get(directory) ??
        readDirectory(directory).then(
          (pages) => setPages(directory, pages),
          (error: unknown) => {
            loadsByDirectory.delete(directory);
            throw error;
          },
        );
      loadsByDirectory.set(directory, load);
      return load;
    },

    getEntry: (id: string) => pageByRecordId.get(id)?.entries.get(id),

    /** The entries of `bookId`'s directory, which is the whole table unless `isLoadedPerBook`. */
    listEntries: (bookId?: string): StoredEntry[] =>
      (getPages(bookId) ?? []).flatMap((page) => [...page.entries.values()]),

    setEntry(entry: StoredEntry): void {
      const page = pageByRecordId.get(entry.record.id) ?? findPageWithSpace(entry.record);
      page.entries.set(entry.record.id, entry);
      pageByRecordId.set(entry.record.id, page);
      savePage(page);
    },

    deleteEntry(id: string): void {
      const page = pageByRecordId.get(id);
      if (!page) return;
      page.entries.delete(id);
      pageByRecordId.delete(id);
      savePage(page);
    },
  };
}
