import type { AuthUser } from '@/services/services';

export interface TestLogin {
  /** Logins with the same id share one account. */
  id: string;
  displayName: string;
  hasSampleLibrary: boolean;
}

export const TEST_LOGINS: TestLogin[] = [
  { id: 'sam', displayName: 'Sam Whitlock', hasSampleLibrary: true },
  { id: 'nell', displayName: 'Nell Okafor', hasSampleLibrary: false },
];

const SEEDED_SUBJECT_PREFIX = 'seeded-';

/** The Auth emulator accepts a token's claims as plain JSON. */
export function createGoogleIdToken({ id, displayName, hasSampleLibrary }: TestLogin): string {
  return JSON.stringify({
    sub: hasSampleLibrary ? SEEDED_SUBJECT_PREFIX + id : id,
    name: displayName,
    email: `${id}@example.com`,
    email_verified: true,
  });
}

export function isSeededUser(user: AuthUser): boolean {
  return user.providerSub.startsWith(SEEDED_SUBJECT_PREFIX);
}
