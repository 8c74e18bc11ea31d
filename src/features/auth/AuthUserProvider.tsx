import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';

import type { AuthUser } from '@/services/services';
import { useServices } from '@/services/ServicesContext';

const AuthUserContext = createContext<AuthUser | null | undefined>(undefined);

/** Returns null when signed out, and undefined until the persisted session has been read. */
export function useAuthUser(): AuthUser | null | undefined {
  return use(AuthUserContext);
}

export function AuthUserProvider({ children }: PropsWithChildren) {
  const { auth } = useServices();
  const [user, setUser] = useState<AuthUser | null>();
  useEffect(() => auth.subscribe(setUser), [auth]);
  return <AuthUserContext value={user}>{children}</AuthUserContext>;
}
