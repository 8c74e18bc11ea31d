import { openTestAccount, restartAccount } from '@/storage/testing/openTestAccount';
import { addTestBook, createAnnotationFields } from '@/storage/testing/testRecords';

import { getNoteDraftValue } from './noteDraft';
import { commitNoteDraft, saveNoteDraft } from './noteEditing';

jest.mock('@/components/overlay/Toast', () => ({ showToast: jest.fn() }));
jest.mock('lucide-react-native/icons/trash-2', () => 'Trash2');

let account;
let bookId;

beforeEach(async () => {
  account = await openTestAccount();
  bookId = (await addTestBook(account)).id;
});

function editNote(fields, text) {
  const annotation = createAnnotationFields(bookId, fields);
  saveNoteDraft(account, annotation, text);
  commitNoteDraft(account, annotation.id);
  return account.storage.annotations.get(annotation.id);
}

test('keeps the draft of a new note when the app is killed', async () => {
  saveNoteDraft(account, createAnnotationFields(bookId, { kind: 'note' }), 'Half a tho');
  const { storage } = await restartAccount(account);
  const [annotation] = storage.annotations.getAll();
  expect(storage.deviceValues.get(getNoteDraftValue(annotation))).toBe('Half a tho');
});

test('turns a highlight with text into a note', () => {
  expect(editNote({ kind: 'highlight' }, 'Why?')).toMatchObject({ kind: 'note', color: 'yellow' });
});

test('keeps a quote with text a quote', () => {
  expect(editNote({ kind: 'quote' }, 'Why?')).toMatchObject({ kind: 'quote', noteBody: 'Why?' });
});

test('keeps the highlight when its note is emptied', () => {
  expect(editNote({ kind: 'note', noteBody: 'Why?' }, ' ')).toMatchObject({
    kind: 'highlight',
    noteBody: null,
  });
});

test('deletes an emptied note that has no colour', () => {
  expect(editNote({ kind: 'note', color: null, noteBody: 'Why?' }, '')).toBeUndefined();
});
