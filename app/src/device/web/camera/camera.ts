import type { Camera } from '#ports/Camera.ts';

export const camera: Camera = { extension: 'webm' };
