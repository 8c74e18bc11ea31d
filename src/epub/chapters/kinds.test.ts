import {
  buildParagraph,
  buildSection,
  CHAPTER_LINKS,
  CHAPTERS,
  describeChapters,
  describeOneFile,
  linkToSection,
  listTitles,
} from '../testing/outlineHelpers';

it.each([
  ['Preface', 'Ash', 'About the Author'],
  ['Translator’s Note', 'Ash', 'Appendix B. Maps'],
  ['Vorwort', 'Esche', 'Nachwort'],
  ['Préface', 'Frêne', 'Remerciements'],
  ['Предисловие', 'Ясень', 'Примечания'],
  ['前言', '白蠟', '後記'],
])('recognises "%s" before "%s" and "%s" after it as matter', async (front, body, back) => {
  expect(await listTitles(describeChapters(front, body, back))).toEqual([
    `front: ${front}`,
    body,
    `back: ${back}`,
  ]);
});

it('keeps prologues, opening letters and epilogues in the body', async () => {
  const titles = ['Prologue', 'Letter 1', 'Chapter 1', 'Chapter 2', 'Epilogue'];

  expect(await listTitles(describeChapters(...titles))).toEqual(titles);
});

it('keeps titles that only begin like a matter label in the body', async () => {
  const titles = ['Introduction to Flight', 'Notes from a Cellar', 'Index of Refraction'];

  expect(await listTitles(describeChapters(...titles))).toEqual(titles);
});

it('takes kinds from epub:type', async () => {
  const chapters = [
    { title: 'Why', type: 'preface' },
    { title: 'Ash' },
    { title: 'Sources', type: 'endnotes' },
  ];

  expect(await listTitles({ chapters })).toEqual(['front: Why', 'Ash', 'back: Sources']);
});

it('keeps a prologue in the body when its markup says frontmatter', async () => {
  expect(
    await listTitles({ chapters: [{ title: 'Prologue', type: 'frontmatter' }, { title: 'Ash' }] }),
  ).toEqual(['Prologue', 'Ash']);
});

it.each([
  [3, 'bodymatter'],
  [2, 'text'],
])('starts the body of an EPUB %i book at its "%s" landmark', async (version, type) => {
  const chapters = [
    { title: 'Why' },
    { title: 'Ash', html: buildParagraph(600) },
    { title: 'Birch' },
  ];

  expect(
    await listTitles({ version, chapters, landmarks: [{ type, href: 'chapter-2.xhtml' }] }),
  ).toEqual(['front: Why', 'Ash', 'Birch']);
});

it('takes a short section before the first numbered chapter for front matter', async () => {
  const book = describeOneFile(buildSection('Extracts'), CHAPTERS);

  expect(await listTitles({ ...book, toc: [linkToSection('Extracts'), ...CHAPTER_LINKS] })).toEqual(
    ['front: Extracts', 'Chapter 1', 'Chapter 2'],
  );
});

it('makes everything body when nothing qualifies', async () => {
  expect(await listTitles(describeChapters('Preface', 'Notes'))).toEqual(['Preface', 'Notes']);
});

it('keeps a preface between two parts out of the body', async () => {
  expect(await listTitles(describeChapters('Ash', 'Preface to Part Two', 'Birch'))).toEqual([
    'Ash',
    'front: Preface to Part Two',
    'Birch',
  ]);
});

it('keeps endnotes that are grouped by chapter out of the body', async () => {
  const notes = buildSection('Notes') + buildSection('Chapter 1') + buildSection('Chapter 2');
  const documents = [
    { href: 'book.xhtml', body: CHAPTERS },
    { href: 'end.xhtml', body: notes },
  ];
  const children = ['Chapter 1', 'Chapter 2'].map((label) => linkToSection(label, 'end.xhtml'));
  const toc = [...CHAPTER_LINKS, { ...linkToSection('Notes', 'end.xhtml'), children }];

  expect(await listTitles({ documents, toc })).toEqual(['Chapter 1', 'Chapter 2', 'back: Notes']);
});

it('keeps a sample chapter of another book out of the body', async () => {
  const chapters = [
    { title: 'Chapter 1', html: buildParagraph(600) },
    { title: 'About the Author' },
    { title: 'Chapter One' },
  ];

  expect(await listTitles({ chapters })).toEqual([
    'Chapter 1',
    'back: About the Author',
    'back: Chapter One',
  ]);
});

describe('kinds by position', () => {
  const describeLongChapter = (title) => ({ title, html: buildParagraph(2000) });
  const LONG_CHAPTERS = ['Chapter 1', 'Chapter 2', 'Chapter 3'].map(describeLongChapter);

  async function listTitlesAfterChapters(...titles) {
    const chapters = [...LONG_CHAPTERS, ...describeChapters(...titles).chapters];
    return (await listTitles({ chapters })).slice(LONG_CHAPTERS.length);
  }

  it('keeps an excerpt from a character’s diary, and the ending after it, in the body', async () => {
    const titles = ['Excerpt from the Diary of Ann', 'Chapter 4', 'Epilogue'];

    expect(await listTitlesAfterChapters(...titles)).toEqual(titles);
  });

  it('takes an excerpt that starts again at Chapter 1 for back matter', async () => {
    expect(await listTitlesAfterChapters('An Excerpt from Birch', 'Chapter 1')).toEqual([
      'back: An Excerpt from Birch',
      'back: Chapter 1',
    ]);
  });

  it('takes endnotes that are listed under chapter labels, without nesting, for back matter', async () => {
    expect(await listTitlesAfterChapters('Notes', 'Chapter 1', 'Chapter 2')).toEqual([
      'back: Notes',
      'back: Chapter 1',
      'back: Chapter 2',
    ]);
  });

  it('keeps the last essay in the body when notes follow every essay', async () => {
    expect(await listTitlesAfterChapters('Notes', 'Ash', 'Notes')).toEqual([
      'back: Notes',
      'Ash',
      'back: Notes',
    ]);
  });

  it('starts the body at the first part when its chapters have titles and no numbers', async () => {
    const chapters = [
      { title: 'Part One', html: '' },
      { title: 'Ash' },
      describeLongChapter('Part Two'),
    ];

    expect(await listTitles({ chapters })).toEqual(['Ash', 'Part Two']);
  });

  it.each(['Introduction: Her Life', 'INTRODUCTION Her Life'])(
    'takes a long "%s" for front matter',
    async (title) => {
      const [firstTitle] = await listTitles({
        chapters: [describeLongChapter(title), ...LONG_CHAPTERS],
      });

      expect(firstTitle).toBe('front: Introduction: Her Life');
    },
  );

  it('does not cut the last chapter at a file that is named after the book', async () => {
    const documents = [
      { href: 'book.xhtml', body: CHAPTERS },
      { href: 'About_Grace_split_002.xhtml', body: buildParagraph() },
    ];

    expect(await listTitles({ documents, toc: CHAPTER_LINKS })).toEqual(['Chapter 1', 'Chapter 2']);
  });
});
