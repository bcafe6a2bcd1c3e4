import { Directory, Paths } from 'expo-file-system';

import { files } from '../files.ts';

/**
 * Moves expo-camera's recordings out of the cache, which the system may empty, and gives their new
 * paths. It goes by the folder because a recording that ends in an error never reports its file.
 */
export async function salvage(folder: string): Promise<string[]> {
  const cache = new Directory(Paths.cache, 'Camera');
  const clips = (cache.exists ? cache.list() : []).filter(({ name }) => /\.(mov|mp4)$/.test(name));
  return Promise.all(
    clips.map(async ({ uri, name }) => {
      const path = `${folder}/${name}`;
      await files.keep(uri, path);
      return path;
    }),
  );
}
