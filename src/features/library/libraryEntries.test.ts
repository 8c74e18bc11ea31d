import { filterEntries, findEntryToResume, sortEntries } from './libraryEntries';

function createEntry(title, { author = '', status = 'unread', addedAt = 0, position } = {}) {
  return { book: { title, author, status, addedAt }, position };
}

const getTitles = (entries) => entries.map(({ book }) => book.title);

describe('sorting', () => {
  test('orders by the later of addedAt and the last page turn', () => {
    const entries = [
      createEntry('Added first', { addedAt: 1 }),
      createEntry('Added last', { addedAt: 3 }),
      createEntry('Read last', { addedAt: 2, position: { updatedAt: 4 } }),
    ];
    expect(getTitles(sortEntries(entries, 'recent'))).toEqual([
      'Read last',
      'Added last',
      'Added first',
    ]);
  });

  test('orders by progress with finished books last', () => {
    const entries = [
      createEntry('Finished', { status: 'finished', position: { percentBook: 100 } }),
      createEntry('Unread'),
      createEntry('Started', { position: { percentBook: 40 } }),
    ];
    expect(getTitles(sortEntries(entries, 'progress'))).toEqual(['Started', 'Unread', 'Finished']);
  });
});

describe('filterEntries', () => {
  const entries = [
    createEntry('Les Misérables', { author: 'Victor Hugo' }),
    createEntry('Alice’s Adventures', { author: 'Lewis Carroll' }),
    createEntry('西遊記', { author: '吳承恩' }),
  ];

  test.each([
    ['case and accents', 'MISERABLES', ['Les Misérables']],
    ['words from the title and the author', 'hugo les', ['Les Misérables']],
    ['a straight apostrophe', "alice's", ['Alice’s Adventures']],
    ['Han characters', '遊', ['西遊記']],
    ['regular expression syntax', '.*(', []],
  ])('handles %s', (_name, query, expectedTitles) => {
    expect(getTitles(filterEntries(entries, query))).toEqual(expectedTitles);
  });
});

describe('the book to resume', () => {
  test('is the book in progress with the latest page turn', () => {
    const entries = [
      createEntry('Earlier', { status: 'reading', position: { updatedAt: 1 } }),
      createEntry('Later', { status: 'reading', position: { updatedAt: 2 } }),
      createEntry('Finished', { status: 'finished', position: { updatedAt: 3 } }),
    ];
    expect(findEntryToResume(entries).book.title).toBe('Later');
  });

  test('is the newest unread book when none is in progress', () => {
    const entries = [createEntry('Old', { addedAt: 1 }), createEntry('New', { addedAt: 2 })];
    expect(findEntryToResume(entries).book.title).toBe('New');
  });
});
