import type { AuthService, AuthUser, Services } from '@/services/services';
import { openAccount } from '@/storage/account';
import { seedLibrary } from '@dev/seed/seedLibrary';

import { isSeededUser } from './testLogins';

/** Returns a `subscribe` that reports a seeded login only once its library has been imported. */
export function addSampleLibrary(services: Services): AuthService['subscribe'] {
  async function seedUser(user: AuthUser | null): Promise<void> {
    if (!user || !isSeededUser(user)) return;
    const account = await openAccount(services, user);
    await seedLibrary(account);
    await account.storage.writeQueue.close();
  }

  // This subscription is the first, so it extends the chain before any other listener reads it.
  let seeding = Promise.resolve();
  services.auth.subscribe((user) => {
    seeding = seeding.then(() => seedUser(user)).catch(console.error);
  });

  return (listener) => services.auth.subscribe((user) => void seeding.then(() => listener(user)));
}
