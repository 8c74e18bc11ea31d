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
];
