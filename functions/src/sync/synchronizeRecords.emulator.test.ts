import { randomUUID } from 'node:crypto';

import { MAX_SYNC_BATCH_RECORD_COUNT } from '@contracts/sync';

import { createAnnotationFields } from '@/storage/testing/testRecords';

import { createTestUser, postToFunction } from '../../testing/emulators';
import { getUserReference } from '../firestore/database';

const VERSION = { updatedAt: 1_000, deleted: false };
const bookId = randomUUID();

function createAnnotationUpload(fields = {}) {
  const record = { ...createAnnotationFields(bookId), ...VERSION, ...fields };
  return { collection: 'annotations', record, bookAddedAt: 1 };
}

function createProfileUpload(id, fields = {}) {
  const profile = { providerSub: 'sub', displayName: 'Ada', createdAt: 1, timezone: 'UTC' };
  return {
    collection: 'users',
    record: { ...VERSION, ...profile, id, dailyGoalMin: 10, ...fields },
  };
}

async function sendUploads(user, uploads, cursor = {}) {
  return (await user.post('syncRecords', { uploads, cursor })).body;
}

const getStatuses = ({ results }) => results.map(({ status }) => status);

describe.each([
  ['syncRecords', { uploads: [], cursor: {} }],
  ['deleteMyData', {}],
])('%s', (name, request) => {
  it.each([
    ['a missing', undefined],
    ['an invalid', 'not-a-token'],
  ])('rejects %s token', async (_, idToken) => {
    expect(await postToFunction(name, request, idToken)).toMatchObject({
      status: 401,
      body: { error: { code: 'unauthenticated' } },
    });
  });

  it("rejects a deleted user's token", async () => {
    const user = await createTestUser();
    await user.deleteAccount();

    expect(await user.post(name, request)).toMatchObject({
      status: 401,
      body: { error: { code: 'accountDeleted' } },
    });
  });
});

describe("another user's data", () => {
  let owner;
  let otherUser;
  let ownerDocuments;

  beforeEach(async () => {
    [owner, otherUser] = await Promise.all([createTestUser(), createTestUser()]);
    await sendUploads(owner, [createAnnotationUpload()]);
    ownerDocuments = await owner.getDocuments('annotations');
  });

  it('is not downloaded', async () => {
    expect((await sendUploads(otherUser, [], { annotations: 0 })).downloads).toEqual([]);
  });

  it('is not changed by an upload with the same id and bookId', async () => {
    const { id } = ownerDocuments[0];

    await sendUploads(otherUser, [createAnnotationUpload({ id, updatedAt: 2_000, color: 'pink' })]);

    expect(await owner.getDocuments('annotations')).toEqual(ownerDocuments);
  });

  it('is not removed by a deletion of its bookId', async () => {
    const record = { ...VERSION, id: bookId, bookAddedAt: 1 };

    await sendUploads(otherUser, [{ collection: 'bookDeletions', record }]);

    expect(await owner.getDocuments('annotations')).toEqual(ownerDocuments);
  });

  it('is not removed by a deleteMyData request that names it', async () => {
    await otherUser.post('deleteMyData', { userId: owner.id, bookId });

    expect(await owner.getDocuments('annotations')).toEqual(ownerDocuments);
  });

  it('does not receive a profile that has its id', async () => {
    const response = await sendUploads(otherUser, [createProfileUpload(owner.id)]);

    expect(getStatuses(response)).toEqual(['invalid']);
  });
});

describe('uploads', () => {
  let user;

  beforeEach(async () => {
    user = await createTestUser();
  });

  it('stores the valid records of a batch that holds an invalid one', async () => {
    const uploads = [createAnnotationUpload({ kind: 'doodle' }), createAnnotationUpload()];

    expect(getStatuses(await sendUploads(user, uploads))).toEqual(['invalid', 'accepted']);
    expect(await user.getDocuments('annotations')).toMatchObject([uploads[1].record]);
  });

  it('rejects only the record that exceeds the size of a document', async () => {
    const uploads = [
      createAnnotationUpload({ cfiRange: 'x'.repeat(1_100_000) }),
      createAnnotationUpload(),
    ];

    expect(getStatuses(await sendUploads(user, uploads))).toEqual(['invalid', 'accepted']);
  });

  it('stores text that was cut inside an emoji', async () => {
    await sendUploads(user, [createAnnotationUpload({ text: 'Yes 👍👍'.slice(0, -1) })]);

    expect(await user.getDocuments('annotations')).toMatchObject([{ text: 'Yes 👍\uFFFD' }]);
  });

  it('changes nothing when a request is repeated', async () => {
    const uploads = [createAnnotationUpload()];
    await sendUploads(user, uploads);
    const documents = await user.getDocuments('annotations');

    await sendUploads(user, uploads);

    expect(await user.getDocuments('annotations')).toEqual(documents);
  });

  it('stores no updatedAt that lies in the future', async () => {
    const upload = createAnnotationUpload({ updatedAt: Number.MAX_SAFE_INTEGER });

    expect((await sendUploads(user, [upload])).status).toBe('clockAhead');
    expect(await user.getDocuments('annotations')).toEqual([]);
  });

  it('rejects an AI result', async () => {
    const insight = { uptoChapter: 0, chapterIndexes: [], characters: [], vibes: [], createdAt: 1 };
    const record = { ...VERSION, ...insight, id: randomUUID(), bookId };

    const response = await sendUploads(user, [{ collection: 'insights', record }]);

    expect(getStatuses(response)).toEqual(['invalid']);
  });

  it('cannot set or clear the role and plan of a profile', async () => {
    await getUserReference(user.id).set({ role: 'reader' });

    await sendUploads(user, [createProfileUpload(user.id, { role: 'admin', plan: 'paid' })]);

    const profile = (await getUserReference(user.id).get()).data();
    expect(profile).toMatchObject({ displayName: 'Ada', role: 'reader' });
    expect(profile).not.toHaveProperty('plan');
  });

  it('rejects a batch over the record limit', async () => {
    const uploads = Array(MAX_SYNC_BATCH_RECORD_COUNT + 1).fill(createAnnotationUpload());

    expect((await sendUploads(user, uploads)).error.code).toBe('invalidRequest');
  });

  it('lets a cursor miss none of the records of concurrent requests', async () => {
    const sendAnnotation = () => sendUploads(user, [createAnnotationUpload()], { annotations: 0 });

    const responses = await Promise.all([sendAnnotation(), sendAnnotation(), sendAnnotation()]);

    for (const { downloads, cursor } of responses) {
      const nextResponse = await sendUploads(user, [], cursor);
      expect(downloads.length + nextResponse.downloads.length).toBe(3);
    }
  });
});
