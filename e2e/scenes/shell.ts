import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'sign-in',
    login: null,
    async run({ page }, capture) {
      const signInButton = page.getByRole('button', { name: 'Continue with Google' });
      await signInButton.waitFor();
      await capture('sign-in', { isMain: true });

      await signInButton.tap();
      await capture('sign-in-test-logins');
      await page.getByRole('button', { name: 'Cancel' }).tap();
      await capture('sign-in-error', { isMain: true });
    },
  },
  {
    name: 'not-found',
    async run(app, capture) {
      await app.navigate('/no-such-page');
      await capture('not-found');
    },
  },
  {
    name: 'error',
    async run(app, capture) {
      // Expo covers a development build with its own report of the error.
      await app.page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
      await app.page.evaluate(() => {
        hitherto.services.clock.getTime = () => {
          throw new Error('This scene breaks the clock.');
        };
      });
      await app.navigate('/dashboard');
      await app.page.getByText('Something went wrong').waitFor();
      await capture('error');
    },
  },
];
