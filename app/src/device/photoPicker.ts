import type { PhotoPicker } from '#ports/PhotoPicker.ts';

export const photoPicker: PhotoPicker = {};
