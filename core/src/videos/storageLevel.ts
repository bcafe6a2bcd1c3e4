/** With less than this free, the recorder warns. */
export const LOW_STORAGE_BYTES = 500e6;
/** With less than this free, a recording does not start, and one under way stops. */
export const MIN_STORAGE_BYTES = 100e6;

export async function storageLevel(
  hasRoomFor: (bytes: number) => Promise<boolean>,
): Promise<'ample' | 'low' | 'full'> {
  if (await hasRoomFor(LOW_STORAGE_BYTES)) return 'ample';
  return (await hasRoomFor(MIN_STORAGE_BYTES)) ? 'low' : 'full';
}
