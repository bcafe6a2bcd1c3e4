import { MINUTE } from '@checkride/core/time';

import type { Files } from '#ports/Files.ts';

import { safeFileName } from '../safeFileName.ts';
import { download } from './download.ts';
import { fileHandle, folderHandle } from './fileHandles.ts';
import { hasRoomFor } from './hasRoomFor.ts';
import { isDomError } from './isDomError.ts';

const read = async (path: string): Promise<File> => (await fileHandle(path)).getFile();

export const files: Files = {
  async list(folder) {
    const paths: string[] = [];
    for await (const name of (await folderHandle(folder)).keys()) paths.push(`${folder}/${name}`);
    return paths;
  },

  async stat(path) {
    const { size, lastModified } = await read(path);
    return { sizeBytes: size, modifiedAt: lastModified };
  },

  async keep(temporaryUri, path) {
    const content = await (await fetch(temporaryUri)).blob();
    const handle = await fileHandle(path, { create: true });
    await content.stream().pipeTo(await handle.createWritable());
  },

  async open(path) {
    const uri = URL.createObjectURL(await read(path));
    // A picture or a player that was just removed may still be loading it.
    return { uri, release: () => void setTimeout(() => URL.revokeObjectURL(uri), MINUTE) };
  },

  async share(path, title) {
    const stored = await read(path);
    const name = safeFileName(title) + path.slice(path.lastIndexOf('.'));
    const offer = { files: [new File([stored], name, { type: stored.type })] };
    if (!('canShare' in navigator && navigator.canShare(offer))) return download(stored, name);
    try {
      await navigator.share(offer);
    } catch (error) {
      // Unless the user closed the sheet, the browser refused the file, as it does a large one.
      if (!isDomError(error, 'AbortError')) download(stored, name);
    }
  },

  async remove(path) {
    const [folder = '', name = ''] = path.split('/');
    try {
      await (await folderHandle(folder)).removeEntry(name);
    } catch (error) {
      if (!isDomError(error, 'NotFoundError')) throw error;
    }
  },

  hasRoomFor,
};
