import { MAX_SYNC_BATCH_RECORD_COUNT } from '@contracts/sync';
import { createFakeClock } from '@dev/fakes/createFakeClock';

import { hasBookFile } from '@/storage/bookFiles';
import { loadChapters, updateChapters } from '@/storage/chapters';
import { getPreferences, getUser, updatePreferences, updateUser } from '@/storage/profile';
import { restartAccount } from '@/storage/testing/openTestAccount';
import {
  addTestBook,
  createAnnotationFields,
  createPositionFields,
  createSessionFields,
} from '@/storage/testing/testRecords';

import { syncAccount } from './syncAccount';
import {
  createUserWithDevices,
  requestSummary,
  runDuringNextRequest,
  syncInOrder,
  syncWithLostResponse,
} from './testing/testDevices';

async function createDevicesWithHighlight() {
  const devices = await createUserWithDevices();
  const book = await addTestBook(devices.phone);
  const highlight = createAnnotationFields(book.id);
  await devices.phone.storage.annotations.put(highlight);
  await syncInOrder(devices.phone, devices.tablet);
  return { ...devices, book, highlight };
}

describe('a second device', () => {
  it('receives a book with its progress, notes and sessions, but not its file', async () => {
    const { phone, tablet, book, highlight } = await createDevicesWithHighlight();
    await phone.storage.positions.put(createPositionFields(book.id, { percentBook: 42 }));
    await phone.storage.sessions.put(createSessionFields(book.id));
    await updateChapters(phone, book.id, [0], { isRead: true });

    await syncInOrder(phone, tablet);

    expect(tablet.storage.books.getAll()).toEqual([book]);
    expect(tablet.storage.positions.get(book.id).percentBook).toBe(42);
    expect(tablet.storage.annotations.getAll()).toMatchObject([highlight]);
    expect(tablet.storage.sessions.getAll()).toEqual(phone.storage.sessions.getAll());
    expect(await loadChapters(tablet, book.id)).toEqual(await loadChapters(phone, book.id));
    expect(hasBookFile(tablet, book.id)).toBe(false);
  });

  it('receives summaries and insights without an LLM call', async () => {
    const { phone, tablet, book } = await createDevicesWithHighlight();
    const { summary } = await requestSummary(phone, book.id);
    const request = { bookId: book.id, uptoChapter: 0, chapterSummaries: [summary] };
    const insight = await phone.callFunction('insights', request);
    const callFunction = jest.spyOn(tablet, 'callFunction');

    await syncAccount(tablet);

    expect(await tablet.storage.summaries.loadForBook(book.id)).toEqual([summary]);
    expect(await tablet.storage.insights.loadForBook(book.id)).toEqual([insight]);
    expect(callFunction.mock.calls.map(([name]) => name)).toEqual(['syncRecords']);
  });

  it('does not replace preferences with its defaults', async () => {
    const { phone, openDevice } = await createUserWithDevices();
    await updatePreferences(phone, { theme: 'dark' });
    const tablet = await openDevice();

    await syncInOrder(tablet, phone, tablet);

    expect(getPreferences(tablet).theme).toBe('dark');
  });

  it('keeps the daily goal and its own timezone when it is in another timezone', async () => {
    const { phone, openDevice } = await createUserWithDevices();
    await updateUser(phone, { dailyGoalMin: 45 });
    const tablet = await openDevice({ clock: createFakeClock('2026-04-01', 'Asia/Tokyo') });

    await syncInOrder(phone, tablet);

    expect(getUser(tablet)).toMatchObject({ dailyGoalMin: 45, timezone: 'Asia/Tokyo' });
  });

  it('loses no status, progress or boundaries by importing the file before its first sync', async () => {
    const { phone, tablet } = await createUserWithDevices();
    const book = await addTestBook(phone, { status: 'finished', finishedAt: 1, chapterCount: 3 });
    await phone.storage.positions.put(createPositionFields(book.id, { percentBook: 99 }));
    await updateChapters(phone, book.id, [0, 1, 2], { isRead: true });
    const expectedChapters = await loadChapters(phone, book.id);
    await addTestBook(tablet, { chapterCount: 5 });

    await syncInOrder(phone, tablet, phone);

    for (const device of [phone, tablet]) {
      expect(device.storage.books.getAll()).toEqual([book]);
      expect(device.storage.positions.get(book.id).percentBook).toBe(99);
      expect(await loadChapters(device, book.id)).toEqual(expectedChapters);
    }
  });

  it('does not reset the status when its unread import reaches the server first', async () => {
    const { phone, tablet } = await createUserWithDevices();
    const book = await addTestBook(phone, { status: 'reading' });
    await addTestBook(tablet);

    await syncInOrder(tablet, phone, tablet);

    expect(tablet.storage.books.get(book.id).status).toBe('reading');
  });
});

describe('conflicts', () => {
  it('keeps the newer position when a device with an older one syncs later', async () => {
    const { phone, tablet, book } = await createDevicesWithHighlight();
    await tablet.storage.positions.put(createPositionFields(book.id, { percentBook: 10 }));
    await phone.storage.positions.put(createPositionFields(book.id, { percentBook: 60 }));

    await syncInOrder(phone, tablet, phone);

    expect(phone.storage.positions.get(book.id).percentBook).toBe(60);
    expect(tablet.storage.positions.get(book.id).percentBook).toBe(60);
  });

  it('keeps a highlight deleted on both devices after an offline deletion', async () => {
    const { phone, tablet, highlight } = await createDevicesWithHighlight();
    await tablet.storage.annotations.update(highlight.id, { color: 'blue' });
    await phone.storage.annotations.remove(highlight.id);

    await syncInOrder(tablet, phone, tablet);

    expect(phone.storage.annotations.getAll()).toEqual([]);
    expect(tablet.storage.annotations.getAll()).toEqual([]);
  });

  it('keeps no text of a deleted highlight on the server', async () => {
    const { serverUser, phone, highlight } = await createDevicesWithHighlight();
    await phone.storage.annotations.remove(highlight.id);

    await syncAccount(phone);

    expect(JSON.stringify(await serverUser.getDocuments('annotations'))).not.toContain('Emma');
  });

  it('keeps an edit that is made during a sync', async () => {
    const { phone, tablet, highlight } = await createDevicesWithHighlight();
    const { annotations } = phone.storage;
    await annotations.update(highlight.id, { color: 'blue' });
    runDuringNextRequest(phone, () => annotations.update(highlight.id, { color: 'pink' }));

    await syncInOrder(phone, tablet);

    expect(tablet.storage.annotations.get(highlight.id).color).toBe('pink');
  });

  it('lets a later edit win over one from a clock that is years ahead', async () => {
    const { tablet, openDevice, highlight } = await createDevicesWithHighlight();
    const fastDevice = await openDevice({ clock: createFakeClock('2099-01-01') });
    await syncAccount(fastDevice);
    await fastDevice.storage.annotations.update(highlight.id, { color: 'blue' });
    await syncInOrder(fastDevice, tablet);
    await tablet.storage.annotations.update(highlight.id, { color: 'pink' });

    await syncInOrder(tablet, fastDevice);

    const { color, updatedAt } = fastDevice.storage.annotations.get(highlight.id);
    expect(color).toBe('pink');
    expect(updatedAt).toBeLessThan(Date.parse('2099-01-01'));
  });

  it('lets an edit from a clock that is years behind win over the version it was made on', async () => {
    const { phone, openDevice, highlight } = await createDevicesWithHighlight();
    const slowDevice = await openDevice({ clock: createFakeClock('2001-01-01') });
    await syncAccount(slowDevice);
    await slowDevice.storage.annotations.update(highlight.id, { color: 'green' });

    await syncInOrder(slowDevice, phone);

    expect(phone.storage.annotations.get(highlight.id).color).toBe('green');
  });

  it('does not undo a later edit by repeating an upload whose response was lost', async () => {
    const { phone, tablet, highlight } = await createDevicesWithHighlight();
    await phone.storage.annotations.update(highlight.id, { color: 'blue' });
    await syncWithLostResponse(phone);
    await syncAccount(tablet);
    await tablet.storage.annotations.update(highlight.id, { color: 'pink' });

    await syncInOrder(tablet, phone);

    expect(phone.storage.annotations.get(highlight.id).color).toBe('pink');
  });
});

describe('transfer', () => {
  it('pages through more records than one batch holds', async () => {
    const { phone, tablet } = await createUserWithDevices();
    const book = await addTestBook(phone);
    const sessionCount = MAX_SYNC_BATCH_RECORD_COUNT + 50;
    for (let index = 0; index < sessionCount; index += 1) {
      phone.storage.sessions.put(createSessionFields(book.id));
    }

    await syncInOrder(phone, tablet);

    expect(tablet.storage.sessions.getAll()).toHaveLength(sessionCount);
  });

  it('exchanges no record after a restart when nothing changed', async () => {
    const tablet = await restartAccount((await createDevicesWithHighlight()).tablet);
    const callFunction = jest.spyOn(tablet, 'callFunction');

    await syncAccount(tablet);

    expect(callFunction.mock.calls.map(([, request]) => request.uploads)).toEqual([[]]);
    expect((await callFunction.mock.results[0].value).downloads).toEqual([]);
  });

  it('restores a damaged record from the server', async () => {
    const { phone, highlight } = await createDevicesWithHighlight();
    const { entries } = phone.services.keyValueStore;
    const pageKey = [...entries.keys()].find((key) => key.includes('/annotations/'));
    entries.set(pageKey, '{"record":');
    const restartedPhone = await restartAccount(phone);

    await syncAccount(restartedPhone);

    expect(restartedPhone.storage.annotations.getAll()).toMatchObject([highlight]);
  });
});
