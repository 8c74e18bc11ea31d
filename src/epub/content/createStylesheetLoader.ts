import { memoize } from '../memoize';
import {
  getStylesheetFileName,
  type ReadFile,
  readTextFile,
  type StoredDocument,
} from '../storedBook';
import { parseFixedStylesheet, parseStylesheet, type Stylesheet } from '../styles/parseStylesheet';
import type { Slice } from './loadSlices';

/** Returns a function that resolves with the sanitised stylesheets of a chapter's `slices`. */
export function createStylesheetLoader(readFile: ReadFile, documents: StoredDocument[]) {
  const fixedDocuments = documents.filter(({ fixedLayout }) => fixedLayout);
  const readSource = (index: number) => readTextFile(readFile, getStylesheetFileName(index));

  const loadReflowable = memoize(async (index: number) =>
    parseStylesheet(await readSource(index), { excludesFixedPages: fixedDocuments.length > 0 }),
  );
  const loadFixed = memoize(async (index: number) => {
    const document = fixedDocuments.find((item) => item.stylesheetIndexes.includes(index));
    const path = document?.fixedLayout?.stylesheetPaths[document.stylesheetIndexes.indexOf(index)];
    return parseFixedStylesheet(await readSource(index), index, path ?? '');
  });

  return (slices: Slice[]): Promise<Stylesheet[]> => {
    const fixedIndexes = new Set<number>();
    const reflowableIndexes = new Set<number>();
    for (const { document } of slices) {
      const indexes = document.fixedLayout ? fixedIndexes : reflowableIndexes;
      for (const index of document.stylesheetIndexes) indexes.add(index);
    }
    return Promise.all([
      ...[...fixedIndexes].map(loadFixed),
      ...[...reflowableIndexes].map(loadReflowable),
    ]);
  };
}
