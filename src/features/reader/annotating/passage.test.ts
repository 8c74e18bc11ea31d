import { MAX_ANNOTATION_TEXT_LENGTH } from '@contracts/limits';

import { openParsedEpub } from '@/epub/openParsedEpub';
import { parseEpub } from '@/epub/parseEpub';
import { buildEpub, repeatWord } from '@/epub/testing/buildEpub';

import { findLastPassage } from './passage';

async function findLastText(html) {
  const bytes = await buildEpub({ chapters: [{ title: 'Chapter 1', html }] });
  const parsedEpub = await parseEpub(bytes, { fileName: 'book.epub' });
  const content = await (await openParsedEpub(parsedEpub)).loadChapter(0);
  return findLastPassage(parsedEpub.chapters, content).text;
}

test('takes whole words from the end of a paragraph over the length limit', async () => {
  const text = await findLastText(
    `<p>${repeatWord(MAX_ANNOTATION_TEXT_LENGTH, 'anchor')} end.</p>`,
  );
  expect(text).toMatch(/^(anchor ){100,280}end\.$/);
});

test('uses the title of a chapter without text', () => {
  const content = {
    index: 0,
    text: '',
    findLastParagraph: () => null,
    convertRangeToCfi: () => 'epubcfi(/6/2)',
    getPlainText: () => '',
  };
  expect(findLastPassage([{ index: 0, title: 'Plates' }], content).text).toBe('Plates');
});
