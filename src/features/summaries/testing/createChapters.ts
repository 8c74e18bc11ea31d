const CHAPTER_FIELDS = {
  R: { kind: 'body', isRead: true, readAt: 100 },
  '-': { kind: 'body', isRead: false, readAt: null },
  F: { kind: 'frontMatter', isRead: true, readAt: 100 },
  B: { kind: 'backMatter', isRead: true, readAt: 100 },
};

/** One chapter per character of `pattern`: R is read, - is unread, F and B are read non-body. */
export function createChapters(pattern, titles = []) {
  return [...pattern].map((character, index) => ({
    index,
    title: titles[index] ?? 'A Title',
    ...CHAPTER_FIELDS[character],
  }));
}
