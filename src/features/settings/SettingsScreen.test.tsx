import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { TEST_USER } from '@dev/fakes/createFakeAuth';

import { acceptUploads } from '@/features/sync/testing/acceptUploads';
import { AI_PERMISSION } from '@/storage/deviceSettings';
import { getPreferences, getUser } from '@/storage/profile';
import { addTestBook, createAnnotationFields } from '@/storage/testing/testRecords';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants').default,
  expoConfig: require('../../../app.json').expo,
}));

async function addAnnotatedBooks(account) {
  for (const title of ['Emma', 'Persuasion']) {
    const book = await addTestBook(account, { title });
    await account.storage.annotations.put(
      createAnnotationFields(book.id, { text: `From ${title}` }),
    );
  }
}

function renderSettings({ handlers, ...options } = {}) {
  return renderApp({
    url: '/settings',
    handlers: { syncRecords: acceptUploads, deleteMyData: () => ({}), ...handlers },
    ...options,
  });
}

async function press(role, name) {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(control));
}

function emitAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(appState)));
}

function failRequest() {
  throw { code: 'internal' };
}

beforeEach(() => AppState.addEventListener.mockClear());

test('shows the account and the version', async () => {
  await renderSettings();

  expect(screen.getByText('Ada Reader')).toBeOnTheScreen();
  expect(screen.getByText('ada@example.com')).toBeOnTheScreen();
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test("opens a package's licence", async () => {
  await renderSettings();

  await press('button', 'Open-source licences');
  await press('button', 'axios');

  expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

describe('reading', () => {
  test('saves a daily goal from the slider', async () => {
    const app = await renderSettings();
    await press('button', 'Daily goal, 10 min');

    fireEvent(screen.getByLabelText('Reading time'), 'valueChange', 120);
    await press('button', 'Save goal');
    await app.restart('/settings');

    expect(screen.getByRole('button', { name: 'Daily goal, 2 h' })).toBeOnTheScreen();
  });

  test('keeps the daily goal when the sheet is closed', async () => {
    const app = await renderSettings();
    await press('button', 'Daily goal, 10 min');

    await press('button', '30 minutes');
    await press('button', 'Close');

    expect(getUser(app.account).dailyGoalMin).toBe(10);
  });

  test('switches reflection questions off', async () => {
    const app = await renderSettings();

    await press('switch', 'Reflection questions');

    expect(getPreferences(app.account).showsReflectionQuestions).toBe(false);
  });
});

describe('sync', () => {
  test('recovers from a failure with Sync now', async () => {
    const app = await renderSettings({ handlers: { syncRecords: failRequest } });
    await screen.findByText("Couldn't sync");
    app.handlers.syncRecords = acceptUploads;

    await press('button', 'Sync now');

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  test('runs when the app returns to the foreground', async () => {
    const app = await renderSettings();
    await screen.findByText('Up to date');

    await emitAppState('active');

    expect(app.getRequests('syncRecords')).toHaveLength(2);
  });

  test('uploads a waiting change when the app enters the background', async () => {
    const app = await renderSettings();
    await press('switch', 'Reflection questions');

    await emitAppState('background');

    expect(app.getRequests('syncRecords')[1].uploads).toMatchObject([
      { collection: 'preferences' },
    ]);
  });

  test('makes no request once it is switched off, also after a restart', async () => {
    const app = await renderSettings();
    await press('switch', 'Sync');

    await press('switch', 'Reflection questions');
    await app.restart('/settings');

    expect(screen.getByText('Sync is off')).toBeOnTheScreen();
    expect(app.getRequests('syncRecords')).toHaveLength(1);
  });
});

describe('AI features', () => {
  test('stay off until the reader agrees', async () => {
    const { account } = await renderSettings();

    await press('switch', 'AI features');
    expect(account.storage.deviceValues.get(AI_PERMISSION)).toBe('unasked');
    await press('button', 'Allow');

    expect(screen.getByRole('switch', { name: 'AI features' })).toBeChecked();
  });

  test('switch off at once', async () => {
    const { account } = await renderSettings({
      seed: ({ storage }) => storage.deviceValues.set(AI_PERMISSION, 'granted'),
    });

    await press('switch', 'AI features');

    expect(account.storage.deviceValues.get(AI_PERMISSION)).toBe('declined');
  });
});

describe('export', () => {
  async function openExport(options = { seed: addAnnotatedBooks }) {
    const { services } = await renderSettings(options);
    await press('button', 'Export highlights & notes');
    return services.sharing;
  }

  test('shares all books as Markdown', async () => {
    const { sharedTextFiles } = await openExport();

    await press('button', 'Export 2 items');

    expect(sharedTextFiles).toEqual([
      {
        name: 'Hitherto notes.md',
        mimeType: 'text/markdown',
        text: expect.stringMatching(/> From Emma[^]*> From Persuasion/),
      },
    ]);
  });

  test('shares one book as JSON', async () => {
    const { sharedTextFiles } = await openExport();

    await press('radio', 'Persuasion, 1 item');
    await press('tab', 'JSON');
    await press('button', 'Export 1 item');

    expect(JSON.parse(sharedTextFiles[0].text).books).toMatchObject([{ title: 'Persuasion' }]);
  });

  test('explains that there is nothing to export', async () => {
    await openExport({});

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    jest.spyOn(await openExport(), 'shareTextFile').mockRejectedValue(new Error('Disk full'));

    await press('button', 'Export 2 items');

    expect(await screen.findByText("Couldn't create the file. Try again.")).toBeOnTheScreen();
  });
});

describe('Delete my data', () => {
  const hasStoredBooks = ({ services }) =>
    [...services.keyValueStore.entries.values()].join().includes('Emma');

  test('signs out and leaves nothing on the phone', async () => {
    const app = await renderSettings({ seed: addAnnotatedBooks });

    await press('button', 'Delete my data');
    await press('button', 'Delete everything');

    await waitFor(() => expect(screen).toHavePathname('/sign-in'));
    expect(app.services.keyValueStore.entries.size).toBe(0);
  });

  test('sends nothing when it is cancelled', async () => {
    const app = await renderSettings();

    await press('button', 'Delete my data');
    await press('button', 'Cancel');

    expect(app.getRequests('deleteMyData')).toEqual([]);
  });

  test('explains that it needs a connection, and removes nothing', async () => {
    const app = await renderSettings({ seed: addAnnotatedBooks });
    act(() => app.services.network.setOnline(false));

    await press('button', 'Delete my data');

    expect(screen.getByText(/Deleting your data needs a connection/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete everything' })).toBeNull();
    expect(hasStoredBooks(app)).toBe(true);
  });

  test('keeps local data after a server failure, and can be retried', async () => {
    const app = await renderSettings({
      seed: addAnnotatedBooks,
      handlers: { deleteMyData: failRequest },
    });
    await press('button', 'Delete my data');
    await press('button', 'Delete everything');
    await screen.findByText("Deletion didn't finish");
    expect(hasStoredBooks(app)).toBe(true);
    app.handlers.deleteMyData = () => ({});

    await press('button', 'Try again');

    await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  });

  test('can be retried after the files could not be removed', async () => {
    const { services } = await renderSettings();
    await services.bookStore.put(`${TEST_USER.id}/book/cover.png`, new Uint8Array(1));
    services.bookStore.setMode('unreachable');
    await press('button', 'Delete my data');
    await press('button', 'Delete everything');
    await screen.findByText("Deletion didn't finish");
    services.bookStore.setMode('normal');

    await press('button', 'Try again');

    await waitFor(() => expect(services.bookStore.getKeys()).toEqual([]));
  });
});

describe('sign-out', () => {
  async function signOutWithUnsyncedBooks() {
    const app = await renderSettings({
      seed: addAnnotatedBooks,
      handlers: { syncRecords: failRequest },
    });
    await press('button', 'Sign out');
    await press('button', 'Sign out');
    await waitFor(() => expect(screen).toHavePathname('/sign-in'));
    return app;
  }

  test('keeps unsynced work for the next sign-in', async () => {
    const app = await signOutWithUnsyncedBooks();

    await act(app.services.auth.signIn);

    expect(await screen.findByRole('button', { name: /^Emma/ })).toBeOnTheScreen();
  });

  test('shows the next account an empty library', async () => {
    const app = await signOutWithUnsyncedBooks();

    await act(async () => app.services.auth.setUser({ ...TEST_USER, id: 'user-2' }));

    expect(await screen.findByText(/Your library is empty/)).toBeOnTheScreen();
  });
});

describe('storage', () => {
  test('opens offline with an ID token that cannot be refreshed', async () => {
    const app = await renderSettings({ seed: addAnnotatedBooks });
    jest.spyOn(app.services.auth, 'getIdToken').mockRejectedValue(new Error('Token expired'));
    act(() => app.services.network.setOnline(false));

    await app.restart('/');

    expect(await screen.findByRole('button', { name: /^Emma/ })).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    const { services } = await renderSettings();
    jest.spyOn(services.keyValueStore, 'multiSet').mockRejectedValue(new Error('Disk full'));

    await press('switch', 'Reflection questions');

    expect(screen.getByText(/Couldn't save your changes/)).toBeOnTheScreen();
  });

  test('offers a retry when it cannot be read', async () => {
    const app = await renderSettings();
    jest.spyOn(app.services.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('Locked'));
    await app.restart('/');
    expect(screen.getByText("Couldn't open your library")).toBeOnTheScreen();

    await press('button', 'Try again');

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
  });
});
