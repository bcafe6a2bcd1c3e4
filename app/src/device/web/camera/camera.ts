import { lazy } from 'react';

import type { Camera } from '#ports/Camera.ts';

export const camera: Camera = {
  requestAccess: async () => (await import('./requestAccess.ts')).requestAccess(),
  Preview: lazy(async () => ({ default: (await import('./Preview.tsx')).Preview })),
  Player: lazy(async () => ({ default: (await import('./Player.tsx')).Player })),
  // A browser records straight into the folder, so nothing is ever left elsewhere.
  salvage: () => Promise.resolve(),
  inspect: async (uri) => (await import('./inspect.ts')).inspect(uri),
};
