import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
  type Auth,
  type ReactNativeAsyncStorage,
  type User,
} from 'firebase/auth';
import { z } from 'zod';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { AuthService, AuthUser } from '../services';

const LAST_USER_KEY = 'lastUser';

const authUserSchema = z.object({
  id: z.string(),
  providerSub: z.string(),
  displayName: z.string(),
  email: z.string().nullable(),
});

interface AuthServiceOptions {
  auth: Auth;
  storage: ReactNativeAsyncStorage;
  /** Runs the provider flow. Rejects when it is cancelled or fails. */
  requestGoogleIdToken(): Promise<string>;
}

function toAuthUser(user: User): AuthUser {
  return {
    id: user.uid,
    providerSub: user.providerData[0]?.uid ?? user.uid,
    displayName: user.displayName ?? user.email ?? 'Reader',
    email: user.email,
  };
}

export function createAuthService(options: AuthServiceOptions): AuthService {
  const { auth, storage, requestGoogleIdToken } = options;
  const session = createStore<{ user?: AuthUser | null }>(() => ({}));

  // Firebase reports a persisted session only after a request that can take 60 s on a poor
  // connection. The last user opens the library meanwhile; requests still wait for Firebase.
  async function restoreLastUser() {
    const json = await storage.getItem(LAST_USER_KEY);
    if (json && session.getState().user === undefined) {
      session.setState({ user: authUserSchema.parse(JSON.parse(json)) });
    }
  }
  restoreLastUser().catch(console.warn);

  onAuthStateChanged(auth, (firebaseUser) => {
    const user = firebaseUser && toAuthUser(firebaseUser);
    if (shallow(user, session.getState().user)) return;
    session.setState({ user });
    const write = user
      ? storage.setItem(LAST_USER_KEY, JSON.stringify(user))
      : storage.removeItem(LAST_USER_KEY);
    write.catch(console.warn);
  });

  return {
    subscribe(listener) {
      const notifyListener = () => {
        const { user } = session.getState();
        if (user !== undefined) listener(user);
      };
      notifyListener();
      return session.subscribe(notifyListener);
    },
    async signIn() {
      const idToken = await requestGoogleIdToken();
      await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
    },
    signOut: () => signOut(auth),
    async getIdToken(userId) {
      await auth.authStateReady();
      if (auth.currentUser?.uid !== userId) throw new Error(`User "${userId}" is not signed in.`);
      return auth.currentUser.getIdToken();
    },
  };
}
