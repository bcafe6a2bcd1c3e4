/** A `Files` port in memory. Tests may read and fill `stored`, and set `free`. */
export function createMemoryFiles() {
  const stored = new Map();
  const files = {
    stored,
    free: 64e9,
    list: async (folder) =>
      [...stored.values()].filter(({ path }) => path.startsWith(`${folder}/`)),
    keep: async (_uri, path) =>
      void stored.set(path, { path, sizeBytes: 1000, modifiedAt: Date.now() }),
    open: async (path) => ({ uri: `file:///documents/${path}`, release: () => {} }),
    remove: async (path) => void stored.delete(path),
    freeBytes: async () => files.free,
  };
  return files;
}
