import { importEpub } from '../testing/importEpub';
import {
  buildParagraph,
  buildSection,
  CHAPTER_LINKS,
  CHAPTERS,
  describeOneFile,
  linkToSection,
  listTitles,
} from '../testing/outlineHelpers';

describe('matter without an anchor', () => {
  it('leaves a preface that shares a file with the first chapter out of its summary text', async () => {
    const { book } = await importEpub({
      ...describeOneFile(buildSection('Preface', { word: 'elopement' }), CHAPTERS),
      toc: CHAPTER_LINKS,
    });

    expect((await book.loadSummaryText(1)).text).toMatch(/^Chapter 1\n(?:word ?)+$/);
  });

  it('is cut off when the first chapter’s entry points to the start of the shared file', async () => {
    const toc = [{ title: 'Chapter 1', href: 'book.xhtml' }, linkToSection('Chapter 2')];

    expect(
      await listTitles({ ...describeOneFile(buildSection('Preface'), CHAPTERS), toc }),
    ).toEqual(['front: Preface', 'Chapter 1', 'Chapter 2']);
  });

  it('does not absorb a prologue that the table of contents omits', async () => {
    const book = describeOneFile(buildSection('Preface'), buildSection('Prologue'), CHAPTERS);

    expect(await listTitles({ ...book, toc: CHAPTER_LINKS })).toEqual([
      'front: Preface',
      'Prologue',
      'Chapter 1',
      'Chapter 2',
    ]);
  });

  it('does not absorb a prologue whose file has neither an entry nor a heading element', async () => {
    const documents = [
      { href: 'front.xhtml', body: buildSection('Preface') },
      { href: 'opening.xhtml', body: `<p>Prologue</p>${buildParagraph()}` },
      { href: 'book.xhtml', body: CHAPTERS },
    ];
    const toc = [linkToSection('Preface', 'front.xhtml'), ...CHAPTER_LINKS];

    expect(await listTitles({ documents, toc })).toEqual([
      'front: Preface',
      'Prologue',
      'Chapter 1',
      'Chapter 2',
    ]);
  });

  it('is cut at a plain "About the Author" line in the last chapter', async () => {
    const book = describeOneFile(CHAPTERS, '<p><b>About the Author</b></p>', buildParagraph());

    expect(await listTitles({ ...book, toc: CHAPTER_LINKS })).toEqual([
      'Chapter 1',
      'Chapter 2',
      'back: About the Author',
    ]);
  });

  it('is cut at the markers of Project Gutenberg', async () => {
    const book = describeOneFile(
      `${buildParagraph()}<p>*** START OF THE PROJECT GUTENBERG EBOOK TEST ***</p>`,
      CHAPTERS,
      `<div><br/>End of the Project Gutenberg EBook of Test<br/>${buildParagraph()}</div>`,
    );

    expect(await listTitles({ ...book, toc: CHAPTER_LINKS })).toEqual([
      'front: About this edition',
      'Chapter 1',
      'Chapter 2',
      'back: Licence',
    ]);
  });

  it('is cut at a notes heading in the last chapter', async () => {
    const book = describeOneFile(CHAPTERS, buildSection('FOOTNOTES:', { level: 3 }));

    expect(await listTitles({ ...book, toc: CHAPTER_LINKS })).toEqual([
      'Chapter 1',
      'Chapter 2',
      'back: Footnotes',
    ]);
  });

  it.each([
    ['by its file name', { href: 'copyright.xhtml' }],
    ['because it is not linear', { href: 'extra.xhtml', isLinear: false }],
  ])('is recognised after the last chapter %s', async (_, document) => {
    const documents = [
      { href: 'book.xhtml', body: CHAPTERS },
      { ...document, body: buildParagraph() },
    ];

    expect(await listTitles({ documents, toc: CHAPTER_LINKS })).toEqual([
      'Chapter 1',
      'Chapter 2',
      'back: Closing pages',
    ]);
  });

  it('does not include a subsection called "Introduction"', async () => {
    const book = describeOneFile(CHAPTERS, buildSection('Introduction', { level: 3 }));

    expect(await listTitles({ ...book, toc: CHAPTER_LINKS })).toEqual(['Chapter 1', 'Chapter 2']);
  });

  it('does not include a dedication inside a chapter', async () => {
    const html = `<div epub:type="dedication">For Ann</div>${buildParagraph()}`;

    expect(
      await listTitles({
        chapters: [
          { title: 'Ash', html },
          { title: 'Birch', html },
        ],
      }),
    ).toEqual(['Ash', 'Birch']);
  });
});
