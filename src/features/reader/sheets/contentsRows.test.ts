import { listContentsRows } from './contentsRows';

function listRows(chapterTitle, entryTitles) {
  const entries = entryTitles.map((title) => ({ title, depth: 0, chapterIndex: 0, href: title }));
  return listContentsRows(entries, [{ title: chapterTitle, isRead: true }], 0);
}

test('marks a chapter’s own entry, not its part heading or subsection', () => {
  expect(listRows('Book One · Chapter I', ['Book One: 1805', 'Chapter I', 'Dusk'])).toMatchObject([
    { isCurrent: false, isRead: false, isHeading: true },
    { isCurrent: true, isRead: true, isHeading: false },
    { isCurrent: false, isRead: false, isHeading: false },
  ]);
});

test('marks the first entry of a chapter whose title matches none', () => {
  expect(listRows('Chapter I', ['Dawn', 'Dusk'])).toMatchObject([
    { isCurrent: true, isRead: true },
    { isCurrent: false, isRead: false },
  ]);
});
