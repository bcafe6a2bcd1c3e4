import type { Files } from '#ports/Files.ts';
import type { PickedPhoto } from '#ports/PhotoPicker.ts';

import { editSetting, type Setting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';

/** At four bytes a pixel this is 100 MB, the largest bitmap that Android will draw. */
const MAX_MEGAPIXELS = 25;
const MAX_MEGABYTES = 40;

export interface CockpitPhoto {
  id: string;
  path: string;
  width: number;
  height: number;
  addedAt: number;
}

/** Not backed up, since the files stay on this device. */
export const cockpitPhotosSetting: Setting<CockpitPhoto[]> = {
  key: 'cockpitPhotos',
  fallback: [],
  backedUp: false,
};

type AddResult =
  | { status: 'added' }
  | { status: 'too-large'; size: number; limit: number; unit: 'megapixels' | 'MB' };

/** Keeps the picked file as it is, at full resolution. */
export async function addCockpitPhoto(
  store: Store,
  files: Files,
  { uri, width, height, sizeBytes }: PickedPhoto,
): Promise<AddResult> {
  const excess = (
    [
      { size: Math.ceil((width * height) / 1e6), limit: MAX_MEGAPIXELS, unit: 'megapixels' },
      { size: Math.ceil((sizeBytes ?? 0) / 1e6), limit: MAX_MEGABYTES, unit: 'MB' },
    ] as const
  ).find(({ size, limit }) => size > limit);
  if (excess) return { status: 'too-large', ...excess };

  const id = store.newId();
  const extension = /\.\w{3,4}$/.exec(uri)?.[0] ?? '';
  const photo = {
    id,
    path: `cockpit-photos/${id}${extension}`,
    width,
    height,
    addedAt: store.now(),
  };
  try {
    await files.keep(uri, photo.path);
    await editSetting(store, cockpitPhotosSetting, (photos) => [photo, ...photos]);
  } catch (error) {
    await files.remove(photo.path);
    throw error;
  }
  return { status: 'added' };
}

/** The file goes first: if that fails, the photo is still listed and can be removed again. */
export async function removeCockpitPhoto(
  store: Store,
  files: Files,
  photo: CockpitPhoto,
): Promise<void> {
  await files.remove(photo.path);
  await editSetting(store, cockpitPhotosSetting, (photos) =>
    photos.filter(({ id }) => id !== photo.id),
  );
}
