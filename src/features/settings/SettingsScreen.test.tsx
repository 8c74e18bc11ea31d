import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { acceptUploads } from '@/features/sync/testing/acceptUploads';
import { AI_PERMISSION } from '@/storage/deviceSettings';
import { getPreferences, getUser } from '@/storage/profile';
import { failWith } from '@/testing/stubHttpRequests';

import { addAnnotatedBooks, pressControl, renderSettings } from './testing/renderSettings';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants').default,
  expoConfig: require('../../../app.json').expo,
}));

function emitAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(appState)));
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

  await pressControl('button', 'Open-source licences');
  await pressControl('button', 'axios');

  expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

describe('reading', () => {
  test('saves a daily goal from the slider', async () => {
    const app = await renderSettings();
    await pressControl('button', 'Daily goal, 10 min');

    fireEvent(screen.getByLabelText('Reading time'), 'valueChange', 120);
    await pressControl('button', 'Save goal');
    await app.restart('/settings');

    expect(screen.getByRole('button', { name: 'Daily goal, 2 h' })).toBeOnTheScreen();
  });

  test('keeps the daily goal when the sheet is closed', async () => {
    const app = await renderSettings();
    await pressControl('button', 'Daily goal, 10 min');

    await pressControl('button', '30 minutes');
    await pressControl('button', 'Close');

    expect(getUser(app.account).dailyGoalMin).toBe(10);
  });

  test('switches reflection questions off', async () => {
    const app = await renderSettings();

    await pressControl('switch', 'Reflection questions');

    expect(getPreferences(app.account).showsReflectionQuestions).toBe(false);
  });
});

describe('sync', () => {
  test('recovers from a failure with Sync now', async () => {
    const app = await renderSettings({ handlers: { syncRecords: failWith('internal') } });
    await screen.findByText('Couldn’t sync');
    app.handlers.syncRecords = acceptUploads;

    await pressControl('button', 'Sync now');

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
    await pressControl('switch', 'Reflection questions');

    await emitAppState('background');

    expect(app.getRequests('syncRecords')[1].uploads).toMatchObject([
      { collection: 'preferences' },
    ]);
  });

  test('makes no request once it is switched off, also after a restart', async () => {
    const app = await renderSettings();
    await pressControl('switch', 'Sync');

    await pressControl('switch', 'Reflection questions');
    await app.restart('/settings');

    expect(screen.getByText('Sync is off')).toBeOnTheScreen();
    expect(app.getRequests('syncRecords')).toHaveLength(1);
  });
});

describe('AI features', () => {
  test('stay off until the reader agrees', async () => {
    const { account } = await renderSettings();

    await pressControl('switch', 'AI features');
    expect(account.storage.deviceValues.get(AI_PERMISSION)).toBe('unasked');
    await pressControl('button', 'Allow');

    expect(screen.getByRole('switch', { name: 'AI features' })).toBeChecked();
  });

  test('switch off at once', async () => {
    const { account } = await renderSettings({
      seed: ({ storage }) => storage.deviceValues.set(AI_PERMISSION, 'granted'),
    });

    await pressControl('switch', 'AI features');

    expect(account.storage.deviceValues.get(AI_PERMISSION)).toBe('declined');
  });
});

describe('export', () => {
  async function openExport(options = { seed: addAnnotatedBooks }) {
    const { services } = await renderSettings(options);
    await pressControl('button', 'Export highlights & notes');
    return services.sharing;
  }

  test('shares all books as Markdown', async () => {
    const { sharedTextFiles } = await openExport();

    await pressControl('button', 'Export 2 items');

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

    await pressControl('radio', 'Persuasion, 1 item');
    await pressControl('tab', 'JSON');
    await pressControl('button', 'Export 1 item');

    expect(JSON.parse(sharedTextFiles[0].text).books).toMatchObject([{ title: 'Persuasion' }]);
  });

  test('explains that there is nothing to export', async () => {
    await openExport({});

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    jest.spyOn(await openExport(), 'shareTextFile').mockRejectedValue(new Error('Disk full'));

    await pressControl('button', 'Export 2 items');

    expect(await screen.findByText('Couldn’t create the file. Try again.')).toBeOnTheScreen();
  });
});
