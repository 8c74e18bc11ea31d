import { importEpub } from '../testing/importEpub';
import { buildParagraph, describeOneFile, listTitles } from '../testing/outlineHelpers';

const listTitlesByWordCount = (...wordCounts) =>
  listTitles({
    chapters: wordCounts.map((wordCount, index) => ({
      title: ['Ash', 'Birch', 'Cedar'][index],
      html: buildParagraph(wordCount - 1),
    })),
  });

it('merges a segment of 49 words into the next', async () => {
  expect(await listTitlesByWordCount(60, 49, 60)).toEqual(['Ash', 'Cedar']);
});

it('keeps a segment of 50 words', async () => {
  expect(await listTitlesByWordCount(60, 50, 60)).toEqual(['Ash', 'Birch', 'Cedar']);
});

it('merges a short last segment into the previous', async () => {
  expect(await listTitlesByWordCount(60, 60, 10)).toEqual(['Ash', 'Birch']);
});

it('does not merge short matter with a body chapter', async () => {
  const chapters = [
    { title: 'Dedication', paragraphs: ['For Ann.'] },
    { title: 'Ash' },
    { title: 'Colophon', paragraphs: ['Set in Caslon.'] },
  ];

  expect(await listTitles({ chapters })).toEqual(['front: Dedication', 'Ash', 'back: Colophon']);
});

it('counts each Han or kana character as a word', async () => {
  const { epub } = await importEpub({
    chapters: [{ title: '一', paragraphs: ['山路を登りながら、こう考えた。'] }],
  });

  expect(epub.chapters[0].wordCount).toBe(14);
});

it('counts a word once when markup divides it', async () => {
  const { epub } = await importEpub(
    describeOneFile('<p><span>I</span>t is a truth</p><p>indeed</p>'),
  );

  expect(epub.chapters[0].wordCount).toBe(5);
});
