/** A `Files` port in memory. Tests may read and fill `stored`, read `shared`, and set `free`. */
export function createMemoryFiles() {
  const stored = new Map();
  const shared = [];
  const files = {
    stored,
    shared,
    free: 64e9,
    list: async (folder) => [...stored.keys()].filter((path) => path.startsWith(`${folder}/`)),
    stat: async (path) => stored.get(path) ?? Promise.reject(new Error(`${path} cannot be read`)),
    keep: async (_uri, path) =>
      void stored.set(path, { path, sizeBytes: 1000, modifiedAt: Date.now() }),
    open: async (path) => ({ uri: `file:///documents/${path}`, release: () => {} }),
    share: async (path, title) => void shared.push({ path, title }),
    remove: async (path) => void stored.delete(path),
    hasRoomFor: async (bytes) => files.free >= bytes,
  };
  return files;
}
