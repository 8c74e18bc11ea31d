import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useAccount } from '@/storage/AccountContext';

import { countReadChapters } from './personalityRequest';

/** `countReadChapters`, repeated whenever the screen gains focus. Undefined until first counted. */
export function useReadChapterCount(): number | undefined {
  const account = useAccount();
  const { data } = useQuery({
    queryKey: ['readChapterCount', account.user.id],
    queryFn: () => countReadChapters(account),
    enabled: useIsFocused(),
    throwOnError: true,
  });
  return data;
}
