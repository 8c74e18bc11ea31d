import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { AppProviders } from '@/AppProviders';
import { createQueryClient } from '@/services/createQueryClient';
import * as accountModule from '@/storage/account';
import { TEST_USER } from '@dev/fakes/createFakeAuth';
import { createFakeServices } from '@dev/fakes/createFakeServices';

import { SERVER_URLS, stubHttpRequests } from './stubHttpRequests';

const { openAccount } = accountModule;

async function seedAccount(services, user, seed) {
  const account = await openAccount(services, user);
  const seeded = await seed(account);
  await account.storage.writeQueue.close();
  return seeded;
}

async function mountRoutes(services, initialUrl: string): Promise<void> {
  // Without a timer for garbage collection, nothing outlives the test.
  const queryClient = createQueryClient({ gcTime: Infinity });
  renderRouter('./app', {
    initialUrl,
    wrapper: (props) => <AppProviders services={services} queryClient={queryClient} {...props} />,
  });
  await act(async () => {});
  await waitFor(() => expect(screen.queryByLabelText('Opening your library')).toBeNull());
}

/**
 * Renders the whole app on in-memory fakes, with Jest's fake timers. Options:
 * - `user`: the signed-in user, or null.
 * - `seed(account)`: writes records first. Its result is returned as `seeded`.
 * - `url`: the first route, or a function of `seeded` that returns it.
 * - `handlers`: server responses; see `stubHttpRequests`.
 * - Any other option replaces the service of that name.
 */
export async function renderApp(options = {}) {
  const { user = TEST_USER, seed, url = '/', handlers = {}, ...serviceOverrides } = options;
  const services = {
    ...createFakeServices(user),
    ...SERVER_URLS,
    ReaderWebView: () => null,
    ...serviceOverrides,
  };
  const getRequests = stubHttpRequests(handlers);
  const seeded = seed && (await seedAccount(services, user, seed));

  const app = {
    services,
    handlers,
    getRequests,
    seeded,
    /** The account that the screens use. Wrap writes to it in `act`. */
    account: null,
    /** Closes the app and opens it again on the same storage. */
    async restart(nextUrl = '/') {
      screen.unmount();
      await act(async () => app.account?.storage.writeQueue.close());
      await mountRoutes(services, nextUrl);
    },
  };
  jest.spyOn(accountModule, 'openAccount').mockImplementation(async (...parameters) => {
    app.account = await openAccount(...parameters);
    return app.account;
  });

  await mountRoutes(services, typeof url === 'function' ? url(seeded) : url);
  return app;
}
