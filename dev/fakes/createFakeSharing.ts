import type { SharingService } from '@/services/services';

/** Records what would have reached the share sheet. */
export function createFakeSharing() {
  const sharedTextFiles: Parameters<SharingService['shareTextFile']>[0][] = [];
  const sharedImageSizes: Parameters<SharingService['shareViewImage']>[1][] = [];
  const sharing: SharingService = {
    shareTextFile: async (file) => void sharedTextFiles.push(file),
    shareViewImage: async (_view, size) => void sharedImageSizes.push(size),
  };
  return { ...sharing, sharedTextFiles, sharedImageSizes };
}
