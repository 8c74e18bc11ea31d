import { repeatWord } from '@/epub/testing/buildEpub';
import { importTestBook } from '@/features/import/testing/importTestBook';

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
export function addReaderBook(account) {
  return importTestBook(account, {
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
}
