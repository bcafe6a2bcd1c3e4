import type { ImagePickerOptions } from 'expo-image-picker';

import type { PhotoPicker } from '#ports/PhotoPicker.ts';

const FULL_RESOLUTION: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

export const photoPicker: PhotoPicker = {
  async pick(source) {
    const picker = await import('expo-image-picker');

    // The system's photo picker needs no permission; the camera does.
    if (source === 'camera' && !(await picker.requestCameraPermissionsAsync()).granted)
      return { status: 'denied' };

    const result =
      source === 'camera'
        ? await picker.launchCameraAsync(FULL_RESOLUTION)
        : // It rejects when the chosen file is not an image or cannot be loaded.
          await picker.launchImageLibraryAsync(FULL_RESOLUTION).catch(() => null);
    if (result?.canceled) return { status: 'canceled' };

    const asset = result?.assets[0];
    if (!asset || asset.width <= 0 || asset.height <= 0) return { status: 'unreadable' };
    const { uri, width, height, fileSize } = asset;
    return { status: 'picked', photo: { uri, width, height, sizeBytes: fileSize ?? null } };
  },
};
