import { fileHandle } from './fileHandles.ts';
import { isDomError } from './isDomError.ts';

const PROBE = 'scratch/probe';

/**
 * To hinder fingerprinting, Chromium's estimate always leaves 10 GiB free, whatever the real quota.
 * So a hopeful estimate is checked by reserving the space and giving it back, which writes nothing.
 */
export async function hasRoomFor(bytes: number): Promise<boolean> {
  const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
  if (quota - usage < bytes) return false;
  // Two reservations at once would each count against the other.
  return navigator.locks.request(PROBE, () => canReserve(bytes));
}

async function canReserve(bytes: number): Promise<boolean> {
  try {
    const draft = await (await fileHandle(PROBE, { create: true })).createWritable();
    await draft.truncate(bytes);
    await draft.abort();
    return true;
  } catch (error) {
    // In a browser that cannot reserve space, the estimate stands.
    return !isDomError(error, 'QuotaExceededError');
  }
}
