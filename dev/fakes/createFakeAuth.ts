import { createStore } from 'zustand';

import type { AuthService, AuthUser } from '@/services/services';

export const TEST_USER: AuthUser = {
  id: 'user-1',
  providerSub: 'google-1',
  displayName: 'Ada Reader',
  email: 'ada@example.com',
};

export interface FakeAuth extends AuthService {
  setUser(user: AuthUser | null): void;
}

/** `signIn` signs in `TEST_USER`. */
export function createFakeAuth(initialUser: AuthUser | null = TEST_USER): FakeAuth {
  const store = createStore(() => ({ user: initialUser }));
  const setUser = (user: AuthUser | null) => store.setState({ user });
  return {
    setUser,
    subscribe(listener) {
      listener(store.getState().user);
      return store.subscribe(({ user }) => listener(user));
    },
    signIn: async () => setUser(TEST_USER),
    signOut: async () => setUser(null),
    async getIdToken(userId) {
      if (store.getState().user?.id !== userId) throw new Error(`"${userId}" is not signed in.`);
      return `token-${userId}`;
    },
  };
}
