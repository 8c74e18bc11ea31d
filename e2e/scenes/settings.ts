import type { Preview } from '../support/openPreview';
import type { Scene } from '../support/scene';
import { tapButton } from '../support/tapButton';

async function openSettings({ page }: Preview): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByText('Up to date').waitFor();
}

function scrollToText({ page }: Preview, text: string | RegExp): Promise<void> {
  return page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const scenes: Scene[] = [
  {
    name: 'full',
    login: 'seeded',
    async run(app, capture) {
      await openSettings(app);
      await capture('settings', { isMain: true });
      await scrollToText(app, 'AI features');
      await capture('settings-privacy', { isMain: true });
      await scrollToText(app, /^Version/);
      await capture('settings-end');

      await tapButton(app, /^Daily goal/);
      await capture('settings-goal', { isMain: true });
      await tapButton(app, 'Close');
      await tapButton(app, /^Export/);
      await capture('settings-export', { isMain: true });
      await tapButton(app, 'Close');
      await tapButton(app, 'Sign out');
      await capture('settings-sign-out');
      await tapButton(app, 'Cancel');

      await tapButton(app, 'Open-source licences');
      await app.page.getByText('axios').waitFor();
      await capture('licences');
      await tapButton(app, 'axios');
      await capture('licences-text');
    },
  },
  {
    name: 'states',
    async run(app, capture) {
      const { page } = app;
      await openSettings(app);
      await page.route('**/syncRecords', (route) => route.abort());
      await tapButton(app, 'Sync now');
      await page.getByText('Couldn’t sync').waitFor();
      await capture('settings-sync-error');

      await app.setOffline(true);
      await capture('settings-offline');
      await tapButton(app, 'Delete my data');
      await capture('settings-delete-offline');
      await app.setOffline(false);
      await page.getByText('Delete all your data?').waitFor();
      await capture('settings-delete', { isMain: true });
      await page.route('**/deleteMyData', (route) => route.abort());
      await tapButton(app, 'Delete everything');
      await page.getByText('Deletion didn’t finish').waitFor();
      await capture('settings-delete-error');
      await tapButton(app, 'Cancel');

      await tapButton(app, /^Export/);
      await capture('settings-export-empty');
      await tapButton(app, 'Close');
      await page.getByRole('switch', { name: 'Sync' }).tap();
      await scrollToText(app, 'Sync is off');
      await capture('settings-sync-off');
    },
  },
  {
    name: 'long-text',
    login: {
      id: 'maria.fernanda.de.la.concepcion.alvarez.de.toledo',
      displayName: 'María Fernanda de la Concepción Álvarez de Toledo y Featherstonehaugh',
      hasSampleLibrary: false,
    },
    async run(app, capture) {
      await openSettings(app);
      await capture('settings-long-text', { isMain: true });
    },
  },
  {
    name: 'storage-failures',
    async run(app, capture) {
      const { page } = app;
      await openSettings(app);
      await page.evaluate(() => {
        hitherto.services.keyValueStore.multiSet = () => Promise.reject(new Error('Disk full'));
      });
      await page.getByRole('switch', { name: 'Reflection questions' }).tap();
      await capture('storage-write-error');

      await page.evaluate(async (login) => {
        const { auth, keyValueStore } = hitherto.services;
        keyValueStore.getAllKeys = () => Promise.reject(new Error('Database locked'));
        await auth.signOut();
        await auth.signInAs(login);
      }, app.login);
      await page.getByText('Couldn’t open your library').waitFor();
      await capture('storage-read-error');
    },
  },
];
