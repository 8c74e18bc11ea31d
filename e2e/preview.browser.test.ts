import { setUpPreview } from './support/setUpPreview';

const openApp = setUpPreview();

const getBookTitles = (app) =>
  app.withAccount(({ storage }) => storage.books.getAll().map(({ title }) => title));

test('the empty test login signs in through the chooser', async () => {
  const app = await openApp({ login: null });

  await app.page.getByRole('button', { name: 'Continue with Google' }).tap();
  await app.page.getByRole('button', { name: 'Nell Okafor' }).tap();
  await app.page.getByRole('tab', { name: 'Library' }).waitFor();

  expect(await getBookTitles(app)).toEqual([]);
});

test("the seeded login's session, books and files survive a reload", async () => {
  const app = await openApp({ login: 'seeded' });

  await app.reload();

  expect(await getBookTitles(app)).toHaveLength(3);
  const coverByteCount = await app.withAccount(async ({ storage, services }) => {
    const [book] = storage.books.getAll();
    return (await services.bookStore.get(book.coverPath)).length;
  });
  expect(coverByteCount).toBeGreaterThan(0);
});
