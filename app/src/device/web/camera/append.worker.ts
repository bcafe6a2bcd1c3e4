// Writes one recording. Answers each chunk with null once it is on disk, or with why it is not.
import { fileHandle } from '../fileHandles.ts';
import { createIndexer } from './mp4/createIndexer.ts';
import type { AppendRequest } from './openAppender.ts';

/** What TypeScript's DOM types leave out, since only workers have it. */
interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle: () => Promise<{
    getSize: () => number;
    write: (bytes: Uint8Array, options: { at: number }) => number;
    truncate: (size: number) => void;
    flush: () => void;
    close: () => void;
  }>;
}

const toWrites = createIndexer();

async function append({ path, content }: AppendRequest): Promise<void> {
  const handle = (await fileHandle(path, { create: true })) as WorkerFileHandle;
  const file = await handle.createSyncAccessHandle();
  const size = file.getSize();
  try {
    for (const { at, bytes } of toWrites(content, size)) {
      if (file.write(bytes, { at }) !== bytes.length) throw new Error('Storage is full');
    }
    file.flush();
  } catch (error) {
    // Half a chunk would leave the clip with a damaged end.
    file.truncate(size);
    throw error;
  } finally {
    file.close();
  }
}

self.onmessage = ({ data }: MessageEvent<AppendRequest>) => {
  append(data).then(
    () => self.postMessage(null),
    (error: unknown) => self.postMessage(String(error)),
  );
};
