import type { Camera } from '#ports/Camera.ts';

export const camera: Camera = {
  requestAccess: async () => (await import('./requestAccess.ts')).requestAccess(),
  loadPreview: async () => (await import('./Preview.tsx')).Preview,
  loadPlayer: async () => (await import('./Player.tsx')).Player,
  // A browser records straight into the folder, so nothing is ever left elsewhere.
  salvage: () => Promise.resolve(),
  inspect: async (uri) => (await import('./inspect.ts')).inspect(uri),
};
