import { Directory, File, Paths } from 'expo-file-system';

import type { DocumentFiles } from './storageServices';

function findFile(path: string): File | null {
  const file = new File(Paths.document, path);
  return file.exists ? file : null;
}

export const nativeDocumentFiles: DocumentFiles = {
  async writeFile(path, bytes) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  readFile: async (path) => findFile(path)?.bytes() ?? null,
  deleteFile: async (path) => findFile(path)?.delete(),
  getFileUri: async (path) => findFile(path)?.uri ?? null,
  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
};
