import { useQuery } from '@tanstack/react-query';

import type { Personality } from '@contracts/personality';

import { useAccount } from '@/storage/AccountContext';

import { buildPersonalityRequest } from './personalityRequest';

/** Requests and stores a replacement for `current` while `isEnabled`. */
export function usePersonalityRequest(current: Personality | undefined, isEnabled: boolean) {
  const account = useAccount();
  return useQuery({
    queryKey: ['personality', account.user.id, current?.createdAt],
    enabled: isEnabled,
    async queryFn({ signal }) {
      const request = await buildPersonalityRequest(account);
      const personality = await account.callFunction('personality', request, { signal });
      await account.storage.personality.putFromServer(personality);
      return personality.createdAt;
    },
  });
}
