import { act, screen, waitFor } from 'expo-router/testing-library';

import { failWith } from '@/testing/stubHttpRequests';
import { TEST_USER } from '@dev/fakes/createFakeAuth';

import { addAnnotatedBooks, pressControl, renderSettings } from './testing/renderSettings';

describe('Delete my data', () => {
  const hasStoredBooks = ({ services }) =>
    [...services.keyValueStore.entries.values()].join().includes('Emma');

  test('signs out and leaves nothing on the phone', async () => {
    const app = await renderSettings({ seed: addAnnotatedBooks });

    await pressControl('button', 'Delete my data');
    await pressControl('button', 'Delete everything');

    await waitFor(() => expect(screen).toHavePathname('/sign-in'));
    expect(app.services.keyValueStore.entries.size).toBe(0);
  });

  test('sends nothing when it is cancelled', async () => {
    const app = await renderSettings();

    await pressControl('button', 'Delete my data');
    await pressControl('button', 'Cancel');

    expect(app.getRequests('deleteMyData')).toEqual([]);
  });

  test('explains that it needs a connection, and removes nothing', async () => {
    const app = await renderSettings({ seed: addAnnotatedBooks });
    act(() => app.services.network.setOnline(false));

    await pressControl('button', 'Delete my data');

    expect(screen.getByText(/Deleting your data needs a connection/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete everything' })).toBeNull();
    expect(hasStoredBooks(app)).toBe(true);
  });

  test('keeps local data after a server failure, and can be retried', async () => {
    const app = await renderSettings({
      seed: addAnnotatedBooks,
      handlers: { deleteMyData: failWith('internal') },
    });
    await pressControl('button', 'Delete my data');
    await pressControl('button', 'Delete everything');
    await screen.findByText('Deletion didn’t finish');
    expect(hasStoredBooks(app)).toBe(true);
    app.handlers.deleteMyData = () => ({});

    await pressControl('button', 'Try again');

    await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  });

  test('can be retried after the files could not be removed', async () => {
    const { services } = await renderSettings();
    await services.bookStore.put(`${TEST_USER.id}/book/cover.png`, new Uint8Array(1));
    services.bookStore.setMode('unreachable');
    await pressControl('button', 'Delete my data');
    await pressControl('button', 'Delete everything');
    await screen.findByText('Deletion didn’t finish');
    services.bookStore.setMode('normal');

    await pressControl('button', 'Try again');

    await waitFor(() => expect(services.bookStore.getKeys()).toEqual([]));
  });
});

describe('sign-out', () => {
  async function signOutWithUnsyncedBooks() {
    const app = await renderSettings({
      seed: addAnnotatedBooks,
      handlers: { syncRecords: failWith('internal') },
    });
    await pressControl('button', 'Sign out');
    await pressControl('button', 'Sign out');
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

    await pressControl('switch', 'Reflection questions');

    expect(screen.getByText(/Couldn’t save your changes/)).toBeOnTheScreen();
  });

  test('offers a retry when it cannot be read', async () => {
    const app = await renderSettings();
    const getAllKeys = jest.spyOn(app.services.keyValueStore, 'getAllKeys');
    getAllKeys.mockRejectedValue(new Error('Locked'));
    await app.restart('/');
    expect(screen.getByText('Couldn’t open your library')).toBeOnTheScreen();
    getAllKeys.mockRestore();

    await pressControl('button', 'Try again');

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
  });
});
