import type { SharingService } from '@/services/services';

/** Records the text files that would have reached the share sheet. */
export function createFakeSharing() {
  const sharedTextFiles: Parameters<SharingService['shareTextFile']>[0][] = [];
  const sharing: SharingService = {
    shareTextFile: async (file) => void sharedTextFiles.push(file),
    shareViewImage: async () => {},
  };
  return { ...sharing, sharedTextFiles };
}
