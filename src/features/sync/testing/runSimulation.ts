import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { COLLECTION_NAMES } from '@contracts/collections';
import { TEST_USER } from '@dev/fakes/createFakeAuth';

import { loadBookRecords } from '@/storage/books';
import { getChapterId, updateChapters } from '@/storage/chapters';
import { updatePreferences } from '@/storage/profile';
import { openTestAccount, restartAccount } from '@/storage/testing/openTestAccount';
import {
  addTestBook,
  createAnnotationFields,
  createPositionFields,
  createSessionFields,
} from '@/storage/testing/testRecords';

import { synchronizeRecords } from '../../../../functions/src/sync/synchronizeRecords';
import { syncAccount } from '../syncAccount';
import { createRandom } from './createRandom';

const CLOCK_OFFSETS_MS = [0, -3 * millisecondsInDay, 400 * millisecondsInDay];
const PROBABILITIES = { sync: 0.12, restart: 0.03, fault: 0.12, editDuringRequest: 0.2 };

class NetworkFault extends Error {}

const copyAsJson = (value) => value && JSON.parse(JSON.stringify(value));

/** Returns `[collection, id, apply]`. `apply` always changes the record, in memory at once. */
function chooseEdit(device, random, { bookIds, annotationIds }, editIndex) {
  const { annotations, books, positions, sessions, chapterStates } = device.storage;
  const bookId = random.pickItem(bookIds);
  const annotationId = random.pickItem(annotationIds);
  const annotation = annotations.get(annotationId);
  const noteFields = { id: annotationId, noteBody: `Note ${editIndex}` };
  const note = createAnnotationFields(bookIds[0], noteFields);
  const position = createPositionFields(bookId, { cfi: `epubcfi(/6/2!/4/2/1:${editIndex})` });
  const session = createSessionFields(bookId);
  const chapterIndex = random.getInteger(3);
  const chapterId = getChapterId(bookId, chapterIndex);
  const isRead = !chapterStates.get(chapterId)?.isRead;
  const status = books.get(bookId).status === 'reading' ? 'finished' : 'reading';
  const lineHeight = 1.2 + editIndex / 10_000;

  return random.pickItem([
    ['annotations', annotationId, () => annotations.put(note)],
    [
      'annotations',
      annotationId,
      () => (annotation ? annotations.remove(annotationId) : annotations.put(note)),
    ],
    ['positions', bookId, () => positions.put(position)],
    ['sessions', session.id, () => sessions.put(session)],
    ['books', bookId, () => books.update(bookId, { status })],
    ['chapterStates', chapterId, () => updateChapters(device, bookId, [chapterIndex], { isRead })],
    ['preferences', device.user.id, () => updatePreferences(device, { lineHeight })],
  ]);
}

export async function readState(device, bookIds, editedKeys = []) {
  const state = {};
  for (const name of COLLECTION_NAMES) {
    const collection = device.storage[name];
    const bookRecords = await Promise.all(bookIds.map(collection.loadForBook));
    for (const record of [...collection.getAll(), ...bookRecords.flat()]) {
      state[`${name}/${record.id}`] = record;
    }
  }
  // Reads omit tombstones.
  for (const key of editedKeys) {
    const [name, id] = key.split('/');
    state[key] ??= device.storage[name].replica.getEntry(id)?.record;
  }
  return copyAsJson(state);
}

/** Runs three devices of one user against the production handler and the Firestore emulator. */
export async function runSimulation({ seed, editCount }) {
  const random = createRandom(seed);
  const user = { ...TEST_USER, id: randomUUID() };
  const ids = { bookIds: [], annotationIds: Array.from({ length: 60 }, () => randomUUID()) };
  const eventCounts = { droppedRequest: 0, lostResponse: 0, restart: 0, clockAhead: 0 };
  const edits = [];
  const devices = [];
  let serverTime = Date.parse('2026-03-11T19:00:00Z');
  let hasFaults = false;

  async function makeEdit(deviceIndex) {
    const device = devices[deviceIndex];
    await Promise.all(ids.bookIds.map((bookId) => loadBookRecords(device, bookId)));
    serverTime += 1 + random.getInteger(60_000);
    const [collection, id, apply] = chooseEdit(device, random, ids, edits.length);
    const readRecord = () => copyAsJson(device.storage[collection].replica.getEntry(id)?.record);
    const baseRecord = readRecord();
    await apply();
    edits.push({ key: `${collection}/${id}`, deviceIndex, baseRecord, record: readRecord() });
  }

  function injectFault(eventName) {
    if (!hasFaults || !random.getBoolean(PROBABILITIES.fault)) return;
    eventCounts[eventName] += 1;
    throw new NetworkFault(eventName);
  }

  /** The device lowers these timestamps, and the lowered ones are what conflicts compare. */
  function recordClockCorrection(deviceIndex, uploads, maxUpdatedAt) {
    eventCounts.clockAhead += 1;
    const keys = new Set(uploads.map(({ collection, record }) => `${collection}/${record.id}`));
    for (const { record } of edits.filter(
      (edit) => edit.deviceIndex === deviceIndex && keys.has(edit.key),
    )) {
      record.updatedAt = Math.min(record.updatedAt, maxUpdatedAt);
    }
  }

  async function handleRequest(deviceIndex, request) {
    serverTime += 100;
    injectFault('droppedRequest');
    const context = { userId: user.id, now: serverTime };
    const response = copyAsJson(await synchronizeRecords(copyAsJson(request), context));
    if (hasFaults && random.getBoolean(PROBABILITIES.editDuringRequest))
      await makeEdit(deviceIndex);
    injectFault('lostResponse');
    if (response.status === 'clockAhead') {
      recordClockCorrection(deviceIndex, request.uploads, response.maxUpdatedAt);
    }
    return response;
  }

  async function synchronizeAll() {
    for (const device of [...devices, ...devices]) await syncAccount(device);
  }

  for (const [deviceIndex, offsetMs] of CLOCK_OFFSETS_MS.entries()) {
    const clock = { getTime: () => serverTime + offsetMs, getTimezone: () => 'Europe/London' };
    const callFunction = (_name, request) => handleRequest(deviceIndex, request);
    devices.push(await openTestAccount({ user, clock, callFunction }));
    ids.bookIds.push((await addTestBook(devices.at(-1), { title: `Book ${deviceIndex}` })).id);
  }
  await synchronizeAll();

  hasFaults = true;
  while (edits.length < editCount) {
    const deviceIndex = random.getInteger(devices.length);
    await makeEdit(deviceIndex);
    if (random.getBoolean(PROBABILITIES.restart)) {
      eventCounts.restart += 1;
      devices[deviceIndex] = await restartAccount(devices[deviceIndex]);
    }
    if (random.getBoolean(PROBABILITIES.sync)) {
      await syncAccount(devices[deviceIndex]).catch((error) => {
        if (!(error instanceof NetworkFault)) throw error;
      });
    }
  }
  hasFaults = false;
  await synchronizeAll();

  const editsByKey = new Map();
  for (const edit of edits) {
    const keyEdits = editsByKey.get(edit.key) ?? [];
    editsByKey.set(edit.key, [...keyEdits, edit]);
  }
  const restartedDevices = await Promise.all(devices.map(restartAccount));
  const states = await Promise.all(
    restartedDevices.map((device) => readState(device, ids.bookIds, [...editsByKey.keys()])),
  );
  return { eventCounts, editsByKey, states };
}
