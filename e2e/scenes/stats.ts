import { millisecondsInDay } from 'date-fns/constants';

import { createPersonality } from '../../functions/src/personality/createPersonality';
import { EVIDENCE_BY_TYPE } from '../../functions/src/personality/testing/evidenceByType';
import type { Preview } from '../support/openPreview';
import type { Scene } from '../support/scene';

async function storePersonality(app: Preview, evidence, createdAt = Date.now()): Promise<void> {
  const personality = { ...createPersonality('', evidence, createdAt), updatedAt: Date.now() };
  await app.withAccount(
    ({ user, storage }, record) =>
      storage.personality.putFromServer({ ...record, id: user.id, userId: user.id }),
    personality,
  );
  await app.reload();
}

/** Gives the sample books a title that only this scene's LLM request contains. */
async function renameBooks(app: Preview, title: string): Promise<void> {
  await app.withAccount(
    ({ storage }, changes) =>
      Promise.all(storage.books.getAll().map(({ id }) => storage.books.update(id, changes))),
    { title },
  );
  await app.reload();
}

export const scenes: Scene[] = [
  {
    name: 'new-account',
    async run(app, capture) {
      await app.navigate('/dashboard');
      await capture('dashboard-new', { isMain: true });
      await app.navigate('/personality');
      await capture('personality-locked', { isMain: true });
    },
  },
  {
    name: 'dashboard',
    login: 'seeded',
    async run({ page, navigate }, capture) {
      await navigate('/dashboard');
      await capture('dashboard', { isMain: true });
      await page.getByRole('button', { name: 'The Drowned Bell', exact: true }).tap();
      await page.getByRole('slider').tap({ position: { x: 200, y: 60 } });
      await capture('dashboard-book');
      await page.getByRole('button', { name: 'Previous month' }).tap();
      await page.getByText('Some reading').scrollIntoViewIfNeeded();
      await capture('dashboard-calendar', { isMain: true });
    },
  },
  {
    name: 'personality',
    login: 'seeded',
    async run(app, capture) {
      const { page, llm } = app;
      const match = `Meditations of ${app.login.id}`;
      await renameBooks(app, match);
      await page.getByRole('tab', { name: 'Dashboard' }).tap();
      await page.getByText('Discover your type').tap();
      await capture('personality-permission');
      await app.setOffline(true);
      await capture('personality-offline');
      await app.setOffline(false);

      await llm.setRule({ match, mode: 'refusal', isHeld: true });
      await page.getByRole('button', { name: 'Reveal my type' }).tap();
      await page.getByRole('button', { name: 'Allow', exact: true }).tap();
      await llm.waitForRequests(match);
      await capture('personality-loading');
      await llm.removeRule(match);
      await page.getByRole('button', { name: 'Try again' }).waitFor();
      await capture('personality-error');

      await page.getByRole('button', { name: 'Try again' }).tap();
      await page.getByRole('button', { name: 'Share' }).waitFor();
      await capture('personality', { isMain: true });
      await page.getByRole('button', { name: 'Why this type?' }).tap();
      await capture('personality-reasons');
      await page.getByRole('button', { name: 'Back' }).tap();
      await capture('dashboard-personality');
    },
  },
  {
    name: 'outdated',
    login: 'seeded',
    async run(app, capture) {
      await app.navigate('/personality');
      await storePersonality(app, EVIDENCE_BY_TYPE[0][1], Date.now() - 9 * millisecondsInDay);
      await app.page.getByRole('button', { name: 'Update' }).waitFor();
      await capture('personality-outdated');
    },
  },
  {
    name: 'types',
    async run(app, capture) {
      await app.navigate('/personality');
      for (const [type, evidence] of EVIDENCE_BY_TYPE) {
        await storePersonality(app, evidence);
        await app.page.getByRole('button', { name: 'Share' }).waitFor();
        await capture(`personality-${type}`);
      }
    },
  },
];
