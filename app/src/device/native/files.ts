import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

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
        .map((file) => `${folder}/${file.name}`);
    }),

  stat: (path) =>
    promised(() => {
      const file = fileAt(path);
      // The size of a file that cannot be read is given as zero, which would pass for an empty one.
      if (!file.exists) throw new Error(`${path} cannot be read`);
      return { sizeBytes: file.size, modifiedAt: Math.round(file.lastModified ?? Date.now()) };
    }),

  async keep(temporaryUri, path) {
    const file = fileAt(path);
    file.parentDirectory.create({ idempotent: true });
    await new File(temporaryUri).move(file, { overwrite: true });
  },

  open: (path) => promised(() => ({ uri: fileAt(path).uri, release: () => undefined })),

  async share(path, title) {
    await shareAsync(fileAt(path).uri, { dialogTitle: title });
  },

  remove: (path) =>
    promised(() => {
      const file = fileAt(path);
      if (file.exists) file.delete();
    }),

  hasRoomFor: (bytes) => promised(() => Paths.availableDiskSpace >= bytes),
};
