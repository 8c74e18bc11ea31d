import { importEpub } from '../testing/importEpub';
import {
  buildParagraph,
  buildSection,
  describeOneFile,
  linkToSection,
  listTitles,
} from '../testing/outlineHelpers';

const OVERSIZED_WORD_COUNT = 7_000;

describe('with a table of contents', () => {
  it('cuts a whole book in one HTML file at its anchors', async () => {
    const labels = ['Arrival', 'The Storm', 'Departure'];
    const toc = labels.map((label) => linkToSection(label));

    expect(
      await listTitles({ ...describeOneFile(...labels.map((label) => buildSection(label))), toc }),
    ).toEqual(labels);
  });

  it('joins a chapter that is spread over several files', async () => {
    const { epub } = await importEpub({
      documents: [
        { href: 'a.xhtml', body: buildSection('Arrival') },
        { href: 'b.xhtml', body: buildParagraph() },
        { href: 'c.xhtml', body: buildParagraph() + buildSection('Departure') },
      ],
      toc: [linkToSection('Arrival', 'a.xhtml'), linkToSection('Departure', 'c.xhtml')],
    });

    expect(epub.chapters.map((chapter) => chapter.wordCount)).toEqual([181, 61]);
  });

  it('gives an empty anchor at the end of a file to the next chapter', async () => {
    const { epub } = await importEpub({
      documents: [
        { href: 'a.xhtml', body: `${buildSection('Arrival')}<a id="Departure"/>` },
        { href: 'b.xhtml', body: buildParagraph() },
      ],
      toc: [linkToSection('Arrival', 'a.xhtml'), linkToSection('Departure', 'a.xhtml')],
    });

    expect(epub.chapters[1].start).toEqual({ spineIndex: 1, sourceOffset: 0 });
  });

  it('orders chapters by the spine when the entries are out of order', async () => {
    const book = describeOneFile(buildSection('Arrival'), buildSection('Departure'));
    const toc = [linkToSection('Departure'), linkToSection('Arrival')];

    expect(await listTitles({ ...book, toc })).toEqual(['Arrival', 'Departure']);
  });

  it('reads an EPUB 2 NCX', async () => {
    const chapters = [{ title: 'Arrival' }, { title: 'Departure' }];

    expect(await listTitles({ version: 2, chapters })).toEqual(['Arrival', 'Departure']);
  });

  function describeSubsections(wordCount) {
    return {
      ...describeOneFile(
        buildSection('Chapter 1', { wordCount: 0 }),
        buildSection('Morning', { level: 3, wordCount }),
        buildSection('Evening', { level: 3, wordCount }),
        buildSection('Chapter 2'),
      ),
      toc: [
        {
          ...linkToSection('Chapter 1'),
          children: [linkToSection('Morning'), linkToSection('Evening')],
        },
        linkToSection('Chapter 2'),
      ],
    };
  }

  it('keeps subsections in their chapter', async () => {
    expect(await listTitles(describeSubsections(60))).toEqual(['Chapter 1', 'Chapter 2']);
  });

  it('divides a chapter over 60,000 characters at its subsections', async () => {
    const titles = await listTitles(describeSubsections(OVERSIZED_WORD_COUNT));

    expect(titles).toEqual([expect.any(String), 'Evening', 'Chapter 2']);
  });

  it('finds the chapters of parts that the table of contents does not divide', async () => {
    const buildPart = (label) =>
      buildSection(label, { level: 1, wordCount: 0 }) +
      buildSection('Chapter 1') +
      buildSection('Chapter 2');
    const book = describeOneFile(buildPart('Part One'), buildPart('Part Two'));

    expect(
      await listTitles({ ...book, toc: [linkToSection('Part One'), linkToSection('Part Two')] }),
    ).toEqual([
      'Part One · Chapter 1',
      'Part One · Chapter 2',
      'Part Two · Chapter 1',
      'Part Two · Chapter 2',
    ]);
  });

  it('finds chapters that are nested under "Contents"', async () => {
    const labels = ['Chapter 1', 'Chapter 2'];
    const book = describeOneFile(
      buildSection('Contents'),
      ...labels.map((label) => buildSection(label)),
    );
    const toc = [
      { ...linkToSection('Contents'), children: labels.map((label) => linkToSection(label)) },
    ];

    expect(await listTitles({ ...book, toc })).toEqual(['front: Contents', ...labels]);
  });
});

describe('without a useful table of contents', () => {
  it('cuts at headings', async () => {
    const book = describeOneFile(buildSection('Arrival'), buildSection('Departure'));

    expect(await listTitles(book)).toEqual(['Arrival', 'Departure']);
  });

  it('cuts at headings when the entries end at the preface', async () => {
    const chapters = ['Chapter 1', 'Chapter 2'].map((label) =>
      buildSection(label, { wordCount: 600 }),
    );
    const book = describeOneFile(buildSection('Why'), buildSection('Preface'), ...chapters);
    const toc = [linkToSection('Why'), linkToSection('Preface')];

    expect(await listTitles({ ...book, toc })).toEqual([
      'front: Why',
      'front: Preface',
      'Chapter 1',
      'Chapter 2',
    ]);
  });

  it('cuts at headings when the only entry is the title page', async () => {
    const book = describeOneFile(
      buildSection('Title Page', { wordCount: 5 }),
      buildSection('Arrival'),
      buildSection('Departure'),
    );

    expect(await listTitles({ ...book, toc: [linkToSection('Title Page')] })).toEqual([
      'front: Title Page',
      'Arrival',
      'Departure',
    ]);
  });

  it.each([
    ['Chapter One', 'Chapter Two'],
    ['Глава I', 'Глава II'],
    ['第一回 開端', '第二回 結局'],
    ['Erstes Kapitel', 'Zweites Kapitel'],
    ['Kapitel Eins', 'Kapitel Zwei'],
    ['Capítulo uno', 'Capítulo dos'],
    ['Chapitre premier', 'Chapitre II'],
  ])('cuts at plain paragraphs labelled "%s" and "%s"', async (...labels) => {
    const book = describeOneFile(...labels.map((label) => `<p>${label}</p>${buildParagraph()}`));

    expect(await listTitles(book)).toEqual(labels);
  });

  it('does not cut at a sentence that mentions a chapter', async () => {
    const book = describeOneFile(
      ...['Chapter 1', 'Chapter 2 explains why.', 'Chapter 2'].map(
        (text) => `<p>${text}</p>${buildParagraph()}`,
      ),
    );

    expect(await listTitles(book)).toEqual(['Chapter 1', 'Chapter 2']);
  });

  it('does not cut at the lines of an unlinked contents list', async () => {
    const labels = ['Chapter 1', 'Chapter 2', 'Chapter 3'];
    const book = describeOneFile(
      ...['CONTENTS', ...labels].map((label) => `<p>${label}</p>`),
      ...labels.map((label) => `<p>${label}</p>${buildParagraph()}`),
    );

    expect(await listTitles(book)).toEqual(['front: Contents', ...labels]);
  });

  it('prefers plain numbers to the headings of a title page', async () => {
    const book = describeOneFile(
      '<h1>Test Book</h1><h2>A Novel</h2>',
      ...['1', '2'].map((label) => `<p>${label}</p>${buildParagraph()}`),
    );

    expect(await listTitles(book)).toEqual(['front: Test Book', 'Chapter 1', 'Chapter 2']);
  });

  it('cuts at spine items when there are no headings', async () => {
    const documents = ['a.xhtml', 'b.xhtml'].map((href) => ({ href, body: buildParagraph() }));

    expect(await listTitles({ documents })).toEqual(['Section 1', 'Section 2']);
  });

  it('divides a very long text without any structure by size', async () => {
    const titles = await listTitles(describeOneFile(buildParagraph(500).repeat(100)));

    expect(titles).toEqual([1, 2, 3, 4, 5].map((number) => `Test Book (${number})`));
  });
});
