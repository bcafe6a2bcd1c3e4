import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '#ports/Files.ts';

const fileAt = (path: string): File => new File(Paths.document, path);

/** expo-file-system throws at once where the port promises a rejection. */
const promised = <T>(work: () => T): Promise<T> => Promise.resolve().then(work);

export const files: Files = {
  list: (folder) =>
    promised(() => {
      const directory = new Directory(Paths.document, folder);
      return (directory.exists ? directory.list() : [])
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          path: `${folder}/${file.name}`,
          sizeBytes: file.size,
          modifiedAt: file.lastModified ?? 0,
        }));
    }),

  async keep(temporaryUri, path) {
    const file = fileAt(path);
    file.parentDirectory.create({ idempotent: true });
    await new File(temporaryUri).move(file, { overwrite: true });
  },

  open: (path) => promised(() => ({ uri: fileAt(path).uri, release: () => undefined })),

  remove: (path) =>
    promised(() => {
      const file = fileAt(path);
      if (file.exists) file.delete();
    }),

  freeBytes: () => promised(() => Paths.availableDiskSpace),
};
