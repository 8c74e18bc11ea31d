import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createFakeAuth } from '@dev/fakes/createFakeAuth';

import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-document-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'AAEC') }));
jest.mock('react-native-webview', () => ({}));
jest.mock('../createNetworkService');

const BOOK_URL = 'https://catalogue.test/book.epub';
const NOTES_FILE = { name: 'Notes.md', mimeType: 'text/markdown', text: '# Notes' };

const createServices = () => createDeviceServices(createFakeAuth());
const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

function stubPickedFile() {
  const copy = new File(Paths.cache, 'DocumentPicker/1.epub');
  copy.create({ intermediates: true });
  copy.write('four');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'Emma.epub' }] });
  return copy;
}

afterEach(() => jest.restoreAllMocks());

describe('the picker', () => {
  test('returns no files when it is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await createServices().files.pickEpubFiles()).toEqual([]);
  });

  test('measures a file whose provider reports no size', async () => {
    const { files } = createServices();
    stubPickedFile();

    expect(await files.pickEpubFiles()).toMatchObject([{ name: 'Emma.epub', byteCount: 4 }]);
  });

  test('deletes its copy when the file is discarded', async () => {
    const { files } = createServices();
    const copy = stubPickedFile();

    (await files.pickEpubFiles())[0].discard();

    expect(copy.exists).toBe(false);
  });

  test('deletes the copy from an interrupted import at the next start', () => {
    const copy = stubPickedFile();

    createServices();

    expect(copy.exists).toBe(false);
  });
});

describe('a download', () => {
  test('reports progress up to the size of the file', async () => {
    const onProgress = jest.fn();
    const { signal } = new AbortController();

    const { byteCount } = await createServices().files.downloadFile(BOOK_URL, {
      signal,
      onProgress,
    });

    expect(onProgress).toHaveBeenLastCalledWith({
      receivedByteCount: byteCount,
      totalByteCount: byteCount,
    });
  });

  test('rejects when it is cancelled', async () => {
    const controller = new AbortController();
    controller.abort();

    const download = createServices().files.downloadFile(BOOK_URL, { signal: controller.signal });

    await expect(download).rejects.toMatchObject({ name: 'AbortError' });
  });

  test('leaves no partial file when the connection drops', async () => {
    const download = jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementation(async (_url, file) => {
        file.write('partial');
        throw new Error('Connection reset.');
      });

    await expect(createServices().files.downloadFile(BOOK_URL, {})).rejects.toThrow('reset');

    expect(download.mock.lastCall[1].exists).toBe(false);
  });
});

describe('sharing', () => {
  test('hands the share sheet a file with the text', async () => {
    await createServices().sharing.shareTextFile(NOTES_FILE);

    expect(await getSharedFile().text()).toBe('# Notes');
  });

  test("keeps a book title's slashes out of the path", async () => {
    await createServices().sharing.shareTextFile({ ...NOTES_FILE, name: '../Either/Or.md' });

    expect(getSharedFile().name).toBe('.._Either_Or.md');
  });

  test('deletes an exported file on sign-out', async () => {
    const { auth, sharing } = createServices();
    await sharing.shareTextFile(NOTES_FILE);

    await auth.signOut();

    expect(getSharedFile().exists).toBe(false);
  });

  test("requests an image's size in the platform's unit", async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    await createServices().sharing.shareViewImage({}, { width: 1080, height: 1350 });

    expect(captureRef.mock.lastCall[1]).toMatchObject(
      Platform.select({ ios: { width: 360, height: 450 }, android: { width: 1080, height: 1350 } }),
    );
  });
});
