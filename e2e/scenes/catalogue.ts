import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'states',
    async run(app, capture) {
      const { page } = app;
      const searchField = page.getByRole('textbox');
      await app.navigate('/catalogue');
      await page.getByRole('button', { name: 'Add: The Drowned Bell' }).tap();
      await page.getByText('In library').waitFor();
      await capture('catalogue', { isMain: true });

      await page.route('**/ebooks/2.*', () => {});
      await page.route('**/ebooks/3.*', (route) => route.abort());
      await page.getByRole('button', { name: 'Add: The Long Way Round' }).tap();
      await page.getByRole('button', { name: 'Add: The Night Orchard' }).tap();
      await page.getByText(/^Couldn’t download/).waitFor();
      await capture('catalogue-downloads');

      await searchField.fill('submarines');
      await page.getByText(/^No books match/).waitFor();
      await capture('catalogue-no-results');

      await page.route(/search=slow/, () => {});
      await searchField.fill('slow');
      await page.getByLabel('Loading books').waitFor();
      await capture('catalogue-loading');

      await page.route(/search=dickens/, (route) => route.abort());
      await searchField.fill('dickens');
      await page.getByText('Couldn’t load the catalogue').waitFor();
      await capture('catalogue-error');

      await app.setOffline(true);
      await page.getByText(/^You’re offline/).waitFor();
      await capture('catalogue-offline');
    },
  },
];
