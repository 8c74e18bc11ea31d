import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { showToast } from '@/components/overlay/Toast';
import { describeImportError, ImportError } from '@/features/import/ImportError';
import type { SourceFile } from '@/services/services';
import type { Account } from '@/storage/account';

/** The picker fails when it cannot copy a file, such as one that is only in the cloud. */
export async function pickEpubFiles({ services }: Account): Promise<SourceFile[]> {
  try {
    return await services.files.pickEpubFiles();
  } catch (error) {
    const message = describeImportError(new ImportError('readFailed', error));
    showToast({ icon: TriangleAlert, iconColor: 'danger', message });
    return [];
  }
}
