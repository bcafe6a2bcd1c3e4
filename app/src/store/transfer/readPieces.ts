import type { Pace } from '@checkride/core/work';

import type { PickedFile } from '#ports/Documents.ts';

const PIECE_BYTES = 64 * 1024;

export async function* readPieces(file: PickedFile, pace: Pace): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < file.sizeBytes; start += PIECE_BYTES) {
    await pace(start / file.sizeBytes);
    yield await file.read(start, Math.min(PIECE_BYTES, file.sizeBytes - start));
  }
}
