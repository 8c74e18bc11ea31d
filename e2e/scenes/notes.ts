import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'empty',
    async run(app, capture) {
      await app.navigate('/notes');
      await capture('notes-empty');
    },
  },
  {
    name: 'full',
    login: 'seeded',
    async run({ page, navigate }, capture) {
      await navigate('/notes');
      await page.getByText(/^From .* ago$/).waitFor();
      await capture('notes', { isMain: true });
      await page.getByRole('button', { name: 'Notes', exact: true }).tap();
      await capture('notes-filtered');
      await page.getByRole('button', { name: /^Filter by book/ }).tap();
      await capture('notes-book-filter');
      await page.getByRole('button', { name: 'Close' }).tap();
      await page.getByRole('button', { name: 'Search highlights and notes' }).tap();
      await page.getByLabel('Search passages and notes').fill('zeppelin');
      await capture('notes-no-matches');
    },
  },
];
