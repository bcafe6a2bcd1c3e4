import type { Camera } from '#ports/Camera.ts';

import { salvage } from './salvage.ts';

export const camera: Camera = {
  async requestAccess() {
    const { Camera: permissions } = await import('expo-camera');
    if (!(await permissions.requestCameraPermissionsAsync()).granted) return 'cameraDenied';
    if (!(await permissions.requestMicrophonePermissionsAsync()).granted) return 'microphoneDenied';
    return 'granted';
  },
  loadPreview: async () => (await import('./Preview.tsx')).Preview,
  loadPlayer: async () => (await import('./Player.tsx')).Player,
  salvage,
  inspect: async (uri) => (await import('./inspect.ts')).inspect(uri),
};
