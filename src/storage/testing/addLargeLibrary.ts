import {
  addTestBook,
  createAnnotationFields,
  createPositionFields,
  createSessionFields,
} from './testRecords';

/** Each book has a position, 10 annotations and 4 sessions. Resolves with the books. */
export async function addLargeLibrary(account, bookCount) {
  const { annotations, positions, sessions, writeQueue } = account.storage;
  const titles = Array.from({ length: bookCount }, (_, index) => `Book ${index + 1}`);
  const books = await Promise.all(titles.map((title) => addTestBook(account, { title })));
  for (const { id } of books) {
    positions.put(createPositionFields(id));
    for (let index = 0; index < 10; index += 1) annotations.put(createAnnotationFields(id));
    for (let index = 0; index < 4; index += 1) sessions.put(createSessionFields(id));
  }
  await writeQueue.flush();
  return books;
}
