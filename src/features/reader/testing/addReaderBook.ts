import { buildEpub, repeatWord } from '@/epub/testing/buildEpub';
import { importBook } from '@/features/library/importing/importBook';
import { createMemoryFile } from '@dev/fakes/createMemoryFile';

const CHAPTER_WORDS = ['anchor', 'beacon', 'cinder', 'dagger'];

function describeChapter(word, index) {
  return {
    title: `Chapter ${index + 1}`,
    html: `<p>The keeper lit the lamp in chapter ${index + 1}.</p>
      <p>${repeatWord(400, word)}</p>
      <p id="end">The tide went out of chapter ${index + 1}.</p>`,
  };
}

/** Imports a book of a preface (index 0), four chapters (1 to 4) and endnotes (5). */
export async function addReaderBook(account) {
  const bytes = await buildEpub({
    title: 'The Lighthouse',
    chapters: [
      { title: 'Preface', type: 'preface' },
      ...CHAPTER_WORDS.map(describeChapter),
      {
        title: 'Endnotes',
        type: 'endnotes',
        html: `<aside id="note" epub:type="footnote"><p>The lamp burned whale oil.</p></aside><p>${repeatWord(60)}</p>`,
      },
    ],
  });
  const { book } = await importBook(account, createMemoryFile('lighthouse.epub', bytes));
  return book;
}
