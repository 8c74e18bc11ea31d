import { buildSampleEpub } from '@dev/samples/buildSampleEpub';
import { SAMPLE_BOOKS } from '@dev/samples/sampleBooks';

import { createUpload } from './support/createUpload';
import { setUpPreview } from './support/setUpPreview';

const openApp = setUpPreview();

const getButton = ({ page }, name) => page.getByRole('button', { name }).first();
const createFableUpload = async () =>
  createUpload('fable.epub', await buildSampleEpub(SAMPLE_BOOKS.fable));

test('shows the cover of an imported book after a reload', async () => {
  const app = await openApp();
  await app.importFiles(await createFableUpload());
  await app.page.getByText('Added to your library').waitFor();

  await app.reload();

  const cover = getButton(app, /^The Night Orchard,/)
    .locator('img')
    .first();
  const width = await cover.evaluate((image) => image.decode().then(() => image.naturalWidth));
  expect(width).toBe(600);
});

test('opens a catalogue book on a second device after downloading it again', async () => {
  const firstDevice = await openApp();
  await firstDevice.navigate('/catalogue');
  const upload = firstDevice.page.waitForResponse(
    (response) => response.request().postData()?.includes('The Night Orchard') ?? false,
  );
  await getButton(firstDevice, 'Add: The Night Orchard').tap();
  await upload;

  const secondDevice = await openApp({ login: firstDevice.login });
  await getButton(secondDevice, /^The Night Orchard,.*not on this phone$/).tap();
  await getButton(secondDevice, 'Download again').tap();

  const paragraph = secondDevice.bookPage.getByText(/^On the night/);
  expect(await paragraph.textContent()).toContain('Ilse climbed out of the bedroom window');
});
