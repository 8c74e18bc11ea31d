import { Directory, File, Paths } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';

import { deleteIfPresent } from './deleteIfPresent';

const TEMPORARY_DIRECTORY_NAME = 'temporary';
/** Where expo-document-picker copies picked files, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** Returns a file that does not exist yet, in a new directory. `name` may come from a book. */
export function allocateTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, createUuid());
  directory.create({ intermediates: true });
  return new File(directory, name.replace(/[\\/:*?"<>|#%[\]{}^`]/g, '_'));
}

export function deleteTemporaryFiles(): void {
  deleteIfPresent(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME));
  deleteIfPresent(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
}
