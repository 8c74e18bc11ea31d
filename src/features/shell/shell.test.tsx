import { fireEvent, screen } from 'expo-router/testing-library';

import * as dashboardModule from '@/features/stats/dashboard/DashboardScreen';
import { renderApp } from '@/testing/renderApp';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Notes', '/notes'],
  ['Dashboard', '/dashboard'],
  ['Settings', '/settings'],
])('the %s tab opens %s', async (name, pathname) => {
  await renderApp();

  fireEvent.press(screen.getByRole('tab', { name }));

  expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
  expect(screen).toHavePathname(pathname);
});

test('an unknown link leads back to the Library', async () => {
  await renderApp({ url: '/no-such-page' });

  fireEvent.press(screen.getByRole('button', { name: 'Go to Library' }));

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeSelected();
});

test('an unknown link leads a signed-out reader to Sign-in', async () => {
  await renderApp({ user: null, url: '/no-such-page' });

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(screen).toHavePathname('/sign-in');
});

test('Try again returns to the Library from a screen that fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(dashboardModule, 'DashboardScreen').mockImplementation(() => {
    throw new Error('Rendering failed.');
  });
  await renderApp({ url: '/dashboard' });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeSelected();
});
