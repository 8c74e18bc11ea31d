import { setUpPreview } from './support/setUpPreview';
import { tapButton } from './support/tapButton';
import { waitUntil } from './support/waitUntil';

const openApp = setUpPreview();

const BOOK_TILE_NAME = /^The Drowned Bell,/;

const openTab = ({ page }, name) => page.getByRole('tab', { name }).tap();

async function syncNow(app) {
  await openTab(app, 'Settings');
  await app.page.getByText('Up to date').waitFor();
  await Promise.all([app.page.waitForResponse('**/syncRecords'), tapButton(app, 'Sync now')]);
  await app.page.getByText('Up to date').waitFor();
}

/** The second device has the same account, and none of the book files. */
async function openTwoDevices() {
  const phone = await openApp({ login: 'seeded' });
  await syncNow(phone);
  const tablet = await openApp({ login: { ...phone.login, hasSampleLibrary: false } });
  await syncNow(tablet);
  return { phone, tablet };
}

async function readFigures(app) {
  const readLabel = (locator) => locator.first().getAttribute('aria-label');
  await openTab(app, 'Library');
  const book = await readLabel(app.page.getByRole('button', { name: BOOK_TILE_NAME }));
  await openTab(app, 'Dashboard');
  const patterns = [/day streak$/, /^Books finished/, /^Pages read/, /^Min this week/];
  const stats = await Promise.all(
    patterns.map((pattern) => readLabel(app.page.getByLabel(pattern))),
  );
  return [book.match(/\d+% read/)[0], ...stats];
}

test('a second device shows the same progress, streak and Dashboard, and asks for the file', async () => {
  const { phone, tablet } = await openTwoDevices();

  expect(await readFigures(tablet)).toEqual(await readFigures(phone));

  await openTab(tablet, 'Library');
  await tapButton(tablet, BOOK_TILE_NAME);
  await tablet.page.getByRole('button', { name: 'Download again' }).waitFor();
});

test('a change made offline reaches the other device after reconnection', async () => {
  const phone = await openApp();
  const tablet = await openApp({ login: phone.login });
  await syncNow(phone);
  await phone.setOffline(true);
  await tapButton(phone, /^Daily goal/);
  await tapButton(phone, '30 minutes');
  await tapButton(phone, 'Save goal');

  await Promise.all([phone.page.waitForResponse('**/syncRecords'), phone.setOffline(false)]);
  await syncNow(tablet);

  expect(await tablet.page.getByRole('button', { name: 'Daily goal, 30 min' }).count()).toBe(1);
});

test('acceptance check 12: Delete my data signs out, and signing back in shows an empty library', async () => {
  const { phone, tablet } = await openTwoDevices();

  await tapButton(phone, 'Delete my data');
  await tapButton(phone, 'Delete everything');
  await phone.page.getByRole('button', { name: 'Continue with Google' }).waitFor();
  await tapButton(tablet, 'Sync now');
  await tablet.page.getByRole('button', { name: 'Continue with Google' }).waitFor();
  await phone.signIn(tablet.login);
  await syncNow(phone);
  await openTab(phone, 'Library');

  const emptyMessage = phone.page.getByText(/Your library is empty/);
  await emptyMessage.waitFor();
  expect(await emptyMessage.isVisible()).toBe(true);
});

test('a second device that is launched after Delete my data erases its copy', async () => {
  const { phone, tablet } = await openTwoDevices();
  await tapButton(tablet, 'Delete my data');
  await tapButton(tablet, 'Delete everything');
  await tablet.page.getByRole('button', { name: 'Continue with Google' }).waitFor();

  await phone.reload();

  await phone.page.getByRole('button', { name: 'Continue with Google' }).waitFor();
  const getRecordKeys = () =>
    phone.page.evaluate(() => hitherto.services.keyValueStore.getAllKeys());
  // The erasure removes the records last.
  await waitUntil(async () => (await getRecordKeys()).length === 0);
  expect(await phone.page.evaluate(() => hitherto.services.bookStore.getKeys())).toEqual([]);
});
