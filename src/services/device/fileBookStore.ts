import { Directory, File, Paths } from 'expo-file-system';

import { assertBookStoreKey, assertUserDirectoryName } from '../bookStoreKeys';
import type { BookStore } from '../services';
import { deleteIfPresent } from './deleteIfPresent';

/** Resolved on use and never stored: on iOS the document directory moves between installs. */
const getUsersDirectory = () => new Directory(Paths.document, 'users');

function getFile(key: string): File {
  assertBookStoreKey(key);
  return new File(getUsersDirectory(), key);
}

export const fileBookStore: BookStore = {
  async put(key, bytes) {
    const destination = getFile(key);
    // A full disk or a crash must not leave a truncated file under `key`.
    const partialFile = getFile(`${key}.partial`);
    try {
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(bytes);
      await partialFile.move(destination, { overwrite: true });
    } catch (error) {
      deleteIfPresent(partialFile);
      throw error;
    }
  },
  get: async (key) => getFile(key).bytes(),
  async delete(key) {
    deleteIfPresent(getFile(key));
    deleteIfPresent(new Directory(getUsersDirectory(), key));
  },
  async deleteAll(userId) {
    assertUserDirectoryName(userId);
    deleteIfPresent(new Directory(getUsersDirectory(), userId));
  },
  getUri: (key) => getFile(key).uri,
};
