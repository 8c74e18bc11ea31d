import type { AuthUser } from '@/services/services';

import { createFakeAuth } from './createFakeAuth';
import { createFakeClock } from './createFakeClock';
import { createFakeFileService } from './createFakeFileService';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeSharing } from './createFakeSharing';
import { createMemoryBookStore } from './createMemoryBookStore';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';

/** Every service that needs neither React nor a server. */
export function createFakeServices(user?: AuthUser | null) {
  return {
    auth: createFakeAuth(user),
    bookStore: createMemoryBookStore(),
    keyValueStore: createMemoryKeyValueStore(),
    files: createFakeFileService(),
    sharing: createFakeSharing(),
    network: createFakeNetwork(),
    clock: createFakeClock(),
    isUserDeleted: async () => false,
    aiProviderName: 'Example AI',
  };
}
