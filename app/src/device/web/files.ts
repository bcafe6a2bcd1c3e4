import type { Files, StoredFile } from '#ports/Files.ts';

import { fileHandle, folderHandle } from './fileHandles.ts';

export const files: Files = {
  async list(folder) {
    const found: StoredFile[] = [];
    for await (const entry of (await folderHandle(folder)).values()) {
      if (entry.kind !== 'file') continue;
      const { name, size, lastModified } = await entry.getFile();
      found.push({ path: `${folder}/${name}`, sizeBytes: size, modifiedAt: lastModified });
    }
    return found;
  },

  async keep(temporaryUri, path) {
    const content = await (await fetch(temporaryUri)).blob();
    const handle = await fileHandle(path, { create: true });
    await content.stream().pipeTo(await handle.createWritable());
  },

  async open(path) {
    const uri = URL.createObjectURL(await (await fileHandle(path)).getFile());
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  async remove(path) {
    const [folder = '', name = ''] = path.split('/');
    try {
      await (await folderHandle(folder)).removeEntry(name);
    } catch (error) {
      if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
    }
  },

  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
