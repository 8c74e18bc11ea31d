import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '@/testing/renderApp';

const FAILURE_MESSAGE = "Sign-in didn't complete. Try again.";

function pressSignIn() {
  fireEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));
}

test('shows the provider button and the privacy note when signed out', async () => {
  await renderApp({ user: null });

  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  expect(screen.getByText(/Book files stay on this phone/)).toBeOnTheScreen();
});

test('sends a signed-out link to a private screen to Sign-in', async () => {
  await renderApp({ user: null, url: '/dashboard' });

  expect(screen).toHavePathname('/sign-in');
});

test('opens the Library after a successful sign-in', async () => {
  await renderApp({ user: null });

  pressSignIn();

  expect(await screen.findByRole('tab', { name: 'Library' })).toBeSelected();
});

test('explains a cancelled or failed sign-in and stays signed out', async () => {
  const { services } = await renderApp({ user: null });
  jest.spyOn(services.auth, 'signIn').mockRejectedValue(new Error('cancelled'));

  pressSignIn();

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen).toHavePathname('/sign-in');
});

test('clears the failure and disables the button during the next attempt', async () => {
  const { services } = await renderApp({ user: null });
  jest
    .spyOn(services.auth, 'signIn')
    .mockRejectedValueOnce(new Error('cancelled'))
    .mockReturnValueOnce(new Promise(() => {}));
  pressSignIn();
  await screen.findByText(FAILURE_MESSAGE);

  pressSignIn();

  expect(await screen.findByRole('button', { busy: true })).toBeDisabled();
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

test('stays signed in after a restart', async () => {
  const app = await renderApp();

  await app.restart();

  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});

test('returns to Sign-in on sign-out', async () => {
  const { services } = await renderApp({ url: '/dashboard' });

  await act(services.auth.signOut);

  expect(screen).toHavePathname('/sign-in');
});
