import type { Preview } from './openPreview';

/** Waits for the book to be stored, and returns the path of its Book details. */
export async function findBookPath(app: Preview, title: string): Promise<string> {
  await app.page.getByRole('button', { name: new RegExp(`^${title},`) }).waitFor();
  const books = await app.withAccount(({ storage }) => storage.books.getAll());
  return `/book/${books.find((book) => book.title === title).id}`;
}

/** Fails this page's requests to the function `name` that `matchesRequest` accepts. */
export function failFunction({ page }: Preview, name: string, code: string, matchesRequest?) {
  return page.route(`**/${name}`, (route) => {
    if (matchesRequest && !matchesRequest(route.request().postDataJSON())) return route.fallback();
    return route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { code, message: code } },
    });
  });
}
