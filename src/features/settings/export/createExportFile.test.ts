import { array, assert, constantFrom, property } from 'fast-check';
import MarkdownIt from 'markdown-it';

import { createAnnotationFields } from '@/storage/testing/testRecords';

import { createExportFile } from './createExportFile';
import { escapeTextLines } from './escapeMarkdown';
import { groupAnnotations } from './groupAnnotations';

const EMMA = { id: 'emma', title: 'Emma', author: 'Jane Austen', fileHash: 'abc' };
const DRACULA = { id: 'dracula', title: 'Dracula', author: 'Bram Stoker', fileHash: 'def' };
const NOON = Date.parse('2026-03-11T12:00:00');
const markdownParser = new MarkdownIt({ html: true });

function exportAnnotations(format, fieldsList, books = [EMMA, DRACULA]) {
  const annotations = fieldsList.map((fields) =>
    createAnnotationFields('emma', { createdAt: NOON, updatedAt: NOON, deleted: false, ...fields }),
  );
  return createExportFile(groupAnnotations(books, annotations), format);
}

function listTags(markdown) {
  const tags = markdownParser.render(markdown).matchAll(/<([^/\s>]+)/g);
  return [...new Set([...tags].map(([, name]) => name))].sort();
}

describe('Markdown', () => {
  it('has the book, the chapter, the passage, the question and the note', () => {
    const fields = { kind: 'note', text: 'Badly done', question: 'Why?', noteBody: 'One\nTwo' };

    expect(exportAnnotations('markdown', [fields]).text.split('\n\n')).toEqual([
      '# Emma',
      'Jane Austen',
      '## Chapter 1',
      '> Badly done',
      '**Why?**',
      'One  \nTwo',
      '*note · yellow · 11 March 2026*\n',
    ]);
  });

  it('gains no markup from any field', () => {
    const text = '<script>alert(1)</script>\n# ![x](https://a.test) `b`\n\n    - 1. c\n---';
    const fields = { text, noteBody: text, question: text, chapterTitle: text };

    const file = exportAnnotations('markdown', [fields], [{ ...EMMA, title: text, author: text }]);

    expect(listTags(file.text)).toEqual(['blockquote', 'br', 'em', 'h1', 'h2', 'p', 'strong']);
  });

  it('renders any text as that text', () => {
    const fragment = constantFrom(...'\\`*_[]()<>&~|#$!-+=.:;/ \n\r\t', '1', 'a', '    ', '&amp;');
    const collapseWhitespace = (text) => text.replace(/\s+/g, ' ').trim();

    assert(
      property(array(fragment, { maxLength: 12 }), (fragments) => {
        const text = fragments.join('');
        const html = markdownParser.render(escapeTextLines(text).join('\n'));
        expect(collapseWhitespace(html.replace(/<\/?p>|<br>/g, ' '))).toBe(
          collapseWhitespace(markdownParser.utils.escapeHtml(text)),
        );
      }),
      { seed: 1, numRuns: 3_000 },
    );
  });
});

describe('JSON', () => {
  const readBooks = (fieldsList) => JSON.parse(exportAnnotations('json', fieldsList).text).books;

  it("returns the reader's text unchanged", () => {
    const noteBody = '"}]\n\\ <b>👍</b>\u2028';

    expect(readBooks([{ noteBody }])[0].annotations[0].noteBody).toBe(noteBody);
  });

  it('lists the books that have annotations, by title', () => {
    const books = readBooks([{ bookId: 'emma' }, { bookId: 'dracula' }, { bookId: 'unknown' }]);

    expect(books.map(({ title }) => title)).toEqual(['Dracula', 'Emma']);
  });

  it('lists annotations in reading order', () => {
    const expectedOrder = [
      { chapterIndex: 2, cfiRange: 'epubcfi(/6/2!/4/2[p99],/1:9,/1:12)' },
      { chapterIndex: 2, cfiRange: 'epubcfi(/6/2!/4/2/1,:10,:12)' },
      { chapterIndex: 2, cfiRange: 'epubcfi(/6/2!/4/10,/1:0,/1:5)' },
      { chapterIndex: 10, cfiRange: 'epubcfi(/6/4!/4/2,/1:0,/1:5)' },
    ];

    expect(readBooks([...expectedOrder].reverse())[0].annotations).toMatchObject(expectedOrder);
  });
});

describe('the file name', () => {
  it.each([
    ['Emma', 'Emma notes.md'],
    ['../What: "Now"?', 'What Now notes.md'],
    ['西遊記', '西遊記 notes.md'],
    ['???', 'Hitherto notes.md'],
  ])('for the title %s is %s', (title, expectedName) => {
    expect(exportAnnotations('markdown', [{}], [{ ...EMMA, title }]).name).toBe(expectedName);
  });

  it('names the app for several books', () => {
    expect(exportAnnotations('json', [{}, { bookId: 'dracula' }]).name).toBe('Hitherto notes.json');
  });
});
