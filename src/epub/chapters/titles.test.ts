import {
  buildParagraph,
  buildSection,
  describeChapters,
  describeOneFile,
  linkToSection,
  listTitles,
} from '../testing/outlineHelpers';
import { formatLabel } from './titles';

it.each([
  ['CHAPTER XII.', 'Chapter XII'],
  ['CHAPTERXXVII.', 'Chapter XXVII'],
  ['IV. THE ADVENTURE OF THE RED-HEADED MAN', 'IV. The Adventure of the Red-Headed Man'],
  ['CHAPTER TWO A MERRY CHRISTMAS', 'Chapter Two. A Merry Christmas'],
  ['CHAPTER 9. The FBI Calls', 'Chapter 9. The FBI Calls'],
  ['THE 16TH OF JULY', 'The 16th of July'],
  ['Chapter 3: DNA', 'Chapter 3: DNA'],
  ['Made in the U.S.A.', 'Made in the U.S.A.'],
  ['关于 DNA', '关于 DNA'],
  ['And Then...', 'And Then...'],
])('formats "%s" as "%s"', (label, expectedTitle) => {
  expect(formatLabel(label)).toBe(expectedTitle);
});

it('removes an illustration’s caption from a title', async () => {
  const heading =
    '<h2 id="two"><img src="a.png" alt=""/><span class="caption">He rode a horse.</span><br/>CHAPTER II.</h2>';
  const book = describeOneFile(buildSection('Chapter I'), heading + buildParagraph());
  const toc = [
    linkToSection('Chapter I'),
    { title: 'He rode a horse. CHAPTER II.', href: 'book.xhtml#two' },
  ];

  expect(await listTitles({ ...book, toc })).toEqual(['Chapter I', 'Chapter II']);
});

it('gives the book’s title to an only chapter that is listed under a line of the title page', async () => {
  const chapters = [{ title: 'Ann Reed', html: '' }, { title: 'London, 1864' }];

  expect(await listTitles({ title: 'Ash', chapters })).toEqual(['Ash']);
});

it('takes the heading’s text when the entry has a space after a styled initial', async () => {
  const documents = [{ href: 'a.xhtml', body: `<h2>A<small>SH</small></h2>${buildParagraph()}` }];

  expect(await listTitles({ documents, toc: [{ title: 'A SH', href: 'a.xhtml' }] })).toEqual([
    'Ash',
  ]);
});

it('calls a bare number a chapter in an English book', async () => {
  expect(await listTitles(describeChapters('I', 'II'))).toEqual(['Chapter I', 'Chapter II']);
});

it('keeps a bare number in another language', async () => {
  expect(await listTitles({ ...describeChapters('I', 'II'), language: 'fr' })).toEqual(['I', 'II']);
});

describe('part headings', () => {
  const createPart = (title) => ({ title, paragraphs: [] });

  it('qualify titles that repeat', async () => {
    const chapters = [
      createPart('BOOK ONE: 1805'),
      { title: 'CHAPTER I' },
      createPart('BOOK TWO: 1806'),
      { title: 'CHAPTER I' },
      { title: 'CHAPTER II' },
    ];

    expect(await listTitles({ chapters })).toEqual([
      'Book One · Chapter I',
      'Book Two · Chapter I',
      'Book Two · Chapter II',
    ]);
  });

  it('do not change distinct titles', async () => {
    const chapters = [
      createPart('Part One'),
      { title: 'Chapter 1' },
      createPart('Part Two'),
      { title: 'Chapter 2' },
    ];

    expect(await listTitles({ chapters })).toEqual(['Chapter 1', 'Chapter 2']);
  });

  it('merge into their first chapter with an epigraph of over 50 words', async () => {
    expect(await listTitles(describeChapters('Part One', 'Chapter 1', 'Chapter 2'))).toEqual([
      'Chapter 1',
      'Chapter 2',
    ]);
  });

  it('are chapters when they hold the text themselves', async () => {
    expect(await listTitles(describeChapters('Book I', 'Book II'))).toEqual(['Book I', 'Book II']);
  });
});
