import { randomUUID } from 'node:crypto';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { COLLECTION_NAMES } from '@contracts/collections';

import { database } from './database';
import { markUserDeleted } from './userTransaction';

const PROFILE = { providerSub: 'sub', displayName: 'Ada', dailyGoalMin: 10, timezone: 'UTC' };
const SYNCED_COLLECTIONS = COLLECTION_NAMES.filter((name) => name !== 'users');
const SERVER_COLLECTIONS = ['summaryBlocks', 'usage', 'aiLeases', 'aiDeletions', 'sync'];

const ownerId = randomUUID();
const profilePath = `users/${ownerId}`;
let environment;
let clients;

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId: process.env.GCLOUD_PROJECT });
  clients = {
    'the owner': environment.authenticatedContext(ownerId).firestore(),
    'another user': environment.authenticatedContext(randomUUID()).firestore(),
    'a signed-out client': environment.unauthenticatedContext().firestore(),
  };
  await database.doc(profilePath).set(PROFILE);
});

afterAll(() => environment.cleanup());

const NON_OWNERS = ['another user', 'a signed-out client'];
const ALL_CLIENTS = ['the owner', ...NON_OWNERS];

describe('the profile', () => {
  const getProfile = (clientName) => clients[clientName].doc(profilePath);

  it('is readable by the owner', () => assertSucceeds(getProfile('the owner').get()));

  it.each(NON_OWNERS)('is not readable by %s', (name) => assertFails(getProfile(name).get()));

  it.each([{ displayName: 'Grace' }, { dailyGoalMin: 120 }, { timezone: 'Asia/Tokyo' }])(
    'accepts %j from the owner',
    (change) => assertSucceeds(getProfile('the owner').update(change)),
  );

  it.each([
    { role: 'admin' },
    { plan: 'paid' },
    { llmCallCount: 0 },
    { providerSub: 'other' },
    { displayName: 'Grace', role: 'admin' },
    { displayName: 7 },
    { dailyGoalMin: 4 },
    { dailyGoalMin: 121 },
  ])('rejects %j from the owner', (change) => assertFails(getProfile('the owner').update(change)));

  it.each(NON_OWNERS)('is not writable by %s', (name) =>
    assertFails(getProfile(name).update({ displayName: 'Mallory' })),
  );

  it.each(ALL_CLIENTS)('cannot be deleted by %s', (name) => assertFails(getProfile(name).delete()));

  it('cannot be created by its owner', () => {
    const userId = randomUUID();
    const client = environment.authenticatedContext(userId).firestore();
    return assertFails(client.doc(`users/${userId}`).set({ ...PROFILE, role: 'admin' }));
  });

  it('is not readable with the unexpired token of a deleted owner', async () => {
    const userId = randomUUID();
    await markUserDeleted(userId);
    await assertFails(
      environment.authenticatedContext(userId).firestore().doc(`users/${userId}`).get(),
    );
  });

  it.each(ALL_CLIENTS)('cannot be listed with other profiles by %s', (name) =>
    assertFails(clients[name].collection('users').get()),
  );
});

describe.each([...SYNCED_COLLECTIONS, ...SERVER_COLLECTIONS])('%s', (collectionName) => {
  const getCollection = (name) => clients[name].collection(`${profilePath}/${collectionName}`);

  beforeAll(() => database.doc(`${profilePath}/${collectionName}/stored`).set({ value: 1 }));

  it('is readable by the owner', () => assertSucceeds(getCollection('the owner').get()));

  it.each(NON_OWNERS)('is not readable by %s', (name) =>
    assertFails(getCollection(name).doc('stored').get()),
  );

  it.each(ALL_CLIENTS)('is not writable by %s', async (name) => {
    await assertFails(getCollection(name).doc('new').set({ value: 0 }));
    await assertFails(getCollection(name).doc('stored').update({ value: 0 }));
    await assertFails(getCollection(name).doc('stored').delete());
  });
});

describe('deletedUsers', () => {
  const getMarker = (name) => clients[name].doc(`deletedUsers/${ownerId}`);

  it.each(ALL_CLIENTS)('is readable by id by %s', (name) => assertSucceeds(getMarker(name).get()));

  it.each(ALL_CLIENTS)('cannot be listed by %s', (name) =>
    assertFails(clients[name].collection('deletedUsers').get()),
  );

  it.each(ALL_CLIENTS)('is not writable by %s', (name) => assertFails(getMarker(name).set({})));
});
