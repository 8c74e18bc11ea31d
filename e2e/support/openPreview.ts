import { randomUUID } from 'node:crypto';

import type { Browser, Page } from 'playwright-core';

import type { TestLogin } from '../../dev/auth/testLogins';
import type { BookStoreMode } from '../../dev/fakes/addFailureModes';
import { createFakeLlmClient } from '../../dev/llm/fakeLlmClient';
import { DEV_PORTS, LOOPBACK_HOST } from '../../dev/server/ports';
import { createScreenSizeSetter, SCREEN_SIZES } from './screenSizes';

const ACTION_TIMEOUT_MS = 45_000;
const LOAD_TIMEOUT_MS = 120_000;

export interface PreviewOptions {
  /** `empty` and `seeded` create a new account; a `TestLogin` opens a second device on one. */
  login?: 'empty' | 'seeded' | TestLogin | null;
}

export type Preview = Awaited<ReturnType<typeof openPreview>>;

function createLogin(hasSampleLibrary: boolean): TestLogin {
  return { id: `sam.${randomUUID().slice(0, 8)}`, displayName: 'Sam Whitlock', hasSampleLibrary };
}

/** The router silently drops a navigation until its first screen is mounted. */
async function waitForFirstScreen(page: Page): Promise<void> {
  const buttons = page.getByRole('button').filter({ visible: true });
  await buttons.first().waitFor({ timeout: LOAD_TIMEOUT_MS });
}

function createControls(page: Page) {
  async function reload(): Promise<void> {
    await page.reload();
    await waitForFirstScreen(page);
  }

  return {
    reload,
    /** Resolves when the tabs are on screen. */
    async signIn(login: TestLogin): Promise<void> {
      await page.evaluate((testLogin) => hitherto.services.auth.signInAs(testLogin), login);
      await page.getByRole('tab', { name: 'Library' }).waitFor({ timeout: LOAD_TIMEOUT_MS });
    },
    /** Opens a route without reloading the page. */
    navigate: (href: string) => page.evaluate((target) => hitherto.router.navigate(target), href),
    /** Taps the button named `buttonName` and picks `files`: paths or `{name, mimeType, buffer}`. */
    async importFiles(files, buttonName: string | RegExp = /^Import/): Promise<void> {
      const fileChooser = page.waitForEvent('filechooser');
      await page.getByRole('button', { name: buttonName }).first().tap();
      await (await fileChooser).setFiles(files);
    },
    setOffline: (isOffline: boolean) => page.context().setOffline(isOffline),
    setBookStoreMode: (mode: BookStoreMode) =>
      page.evaluate((nextMode) => hitherto.services.bookStore.setMode(nextMode), mode),
    /**
     * Runs `callback(account, argument)` in the page on a second copy of the signed-in account,
     * stores what it wrote and returns its result. The app sees the writes after `reload`.
     */
    async withAccount(callback, argument?) {
      const account = await page.evaluateHandle(async () => {
        const user = await new Promise((resolve) => hitherto.services.auth.subscribe(resolve));
        return hitherto.openAccount(hitherto.services, user);
      });
      const result = await account.evaluate(callback, argument);
      await account.evaluate(({ storage }) => storage.writeQueue.close());
      return result;
    },
  };
}

/** Opens the preview as a new phone with empty storage, and signs in unless `login` is null. */
export async function openPreview(browser: Browser, options: PreviewOptions = {}) {
  const { login: loginOption = 'empty' } = options;
  const context = await browser.newContext({
    viewport: SCREEN_SIZES.phone.viewport,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  // Silences Metro's sockets, so that saving a file does not reload the page.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  // tsx wraps named functions in `__name`, including those that `evaluate` sends to the page.
  await context.addInitScript('window.__name = (target) => target;');

  const page = await context.newPage();
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  const setScreenSize = await createScreenSizeSetter(page);
  await setScreenSize('phone');
  await page.goto(process.env.PREVIEW_URL);
  await waitForFirstScreen(page);

  const controls = createControls(page);
  const login =
    typeof loginOption === 'string' ? createLogin(loginOption === 'seeded') : loginOption;
  if (login) await controls.signIn(login);

  return {
    ...controls,
    page,
    /** The page inside the Reader's WebView. */
    bookPage: page.frameLocator('iframe[title="Book page"]'),
    login,
    llm: createFakeLlmClient(
      `http://${LOOPBACK_HOST}:${process.env.PREVIEW_LLM_PORT ?? DEV_PORTS.llm}`,
    ),
    uncaughtErrors,
    setScreenSize,
    close: () => context.close(),
  };
}
